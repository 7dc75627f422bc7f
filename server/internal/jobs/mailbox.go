package jobs

func (r *Runner) registerMailboxJobs() {
}
