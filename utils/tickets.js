import { SLA_RISK_WINDOW_MS } from '../constants/tickets';

// These predicates only choose what to show; the server enforces the rules.

export function isResolved(ticket) {
  return ticket.status === 'solved' || ticket.status === 'closed';
}

export function canReassign(ticket, { userId, isAdmin }) {
  return (
    ticket.status !== 'closed' && (isAdmin || !ticket.assigneeId || ticket.assigneeId === userId)
  );
}

export function matchesFilter(ticket, filter, userId) {
  switch (filter) {
    case 'mine':
      return ticket.assigneeId === userId;
    case 'unassigned':
      return !ticket.assigneeId && !isResolved(ticket);
    default:
      return true;
  }
}

/** Returns the milliseconds until the SLA is due, negative if overdue, or null if it is not at risk. */
export function getSlaRemainingMs(ticket, now) {
  if (!ticket.slaDueAt || isResolved(ticket)) {
    return null;
  }
  const remainingMs = Date.parse(ticket.slaDueAt) - now;
  return remainingMs <= SLA_RISK_WINDOW_MS ? remainingMs : null;
}
