package jobs

func (r *Runner) registerAttachmentJobs() {
}
