package jobs

import (
	"time"

	"github.com/covedesk/covedesk/server/internal/notification"
)

func (r *Runner) registerNotificationJobs() {
	r.addTaskHandler(notification.PushTask, r.Notifications.DeliverPush)
	r.addPeriodicJob("notification:retry", 5*time.Second, r.Notifications.DeliverDuePushes)
	r.addPeriodicJob("notification:prune", time.Hour, r.Notifications.DeleteExpiredRows)
}
