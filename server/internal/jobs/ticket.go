package jobs

func (r *Runner) registerTicketJobs() {
}
