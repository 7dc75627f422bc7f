package jobs

import "time"

func (r *Runner) registerAuthJobs() {
	r.addPeriodicJob("auth:prune", time.Hour, r.Auth.PruneExpiredRows)
}
