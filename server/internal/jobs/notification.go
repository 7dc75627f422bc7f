package jobs

func (r *Runner) registerNotificationJobs() {
}
