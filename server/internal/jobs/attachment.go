package jobs

import "time"

func (r *Runner) registerAttachmentJobs() {
	r.addPeriodicJob("attachment:prune", time.Hour, r.Attachments.DeleteUnclaimedAttachments)
}
