package jobs

import "time"

func (r *Runner) registerTicketJobs() {
	r.addPeriodicJob("ticket:sla", 30*time.Second, r.Tickets.NotifyTicketsAtRisk)
	r.addPeriodicJob("ticket:close", time.Minute, r.Tickets.CloseSolvedTickets)
}
