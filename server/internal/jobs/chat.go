package jobs

func (r *Runner) registerChatJobs() {
}
