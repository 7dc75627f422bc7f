package jobs

func (r *Runner) registerEmailJobs() {
}
