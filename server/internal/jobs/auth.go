package jobs

func (r *Runner) registerAuthJobs() {
}
