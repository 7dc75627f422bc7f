package jobs

import "time"

func (r *Runner) registerChatJobs() {
	r.addPeriodicJob("chat:expire-visitors", time.Second, r.Chats.ExpireVisitors)
	r.addPeriodicJob("chat:publish-visitors", time.Second, r.Chats.PublishVisitorUpdates)
	r.addPeriodicJob("chat:apply-timeouts", 2*time.Second, r.Chats.ApplyTimeouts)
	r.addPeriodicJob("chat:prune-visitors", time.Hour, r.Chats.DeleteExpiredVisitors)
}
