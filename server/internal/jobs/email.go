package jobs

import (
	"time"

	"github.com/covedesk/covedesk/server/internal/email"
)

func (r *Runner) registerEmailJobs() {
	r.addTaskHandler(email.SendTask, r.Emails.SendEmail)
	r.addPeriodicJob("email:send-due", 5*time.Second, r.Emails.SendDueEmails)
	r.addPeriodicJob("email:prune", time.Hour, r.Emails.PruneEmails)
}
