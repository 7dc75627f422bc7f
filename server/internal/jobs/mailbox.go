package jobs

import "github.com/covedesk/covedesk/server/internal/mailbox"

func (r *Runner) registerMailboxJobs() {
	r.addPeriodicJob("mailbox:poll", mailbox.PollInterval, r.Mailboxes.PollMailboxes)
}
