package ticket

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/identity"
	"github.com/covedesk/covedesk/server/internal/nullvalue"
	"github.com/covedesk/covedesk/server/internal/textinput"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
	"github.com/covedesk/covedesk/server/internal/workspace"
)

const maximumTagCount = 20

// applyChanges returns ticket with an agent's changes, or the error of the first rule that they break.
// The foreign keys check the assignee and the group when the ticket is saved.
func applyChanges(ticket store.Ticket, changes api.TicketChanges, actor identity.Actor) (store.Ticket, error) {
	changed := ticket
	if changes.Status != nil {
		changed.Status = string(*changes.Status)
	}
	if changes.Priority != nil {
		changed.Priority = string(*changes.Priority)
	}
	changed.AssigneeID = nullvalue.ApplyChange(ticket.AssigneeID, changes.AssigneeID)
	changed.GroupID = nullvalue.ApplyChange(ticket.GroupID, changes.GroupID)
	if changes.Tags != nil {
		changed.Tags = normalizeTags(*changes.Tags)
	}
	if changes.AddedTags != nil {
		changed.Tags = normalizeTags(slices.Concat(changed.Tags, *changes.AddedTags))
	}
	return changed, cmp.Or(
		validateNotClosed(ticket), validateReassignment(ticket, changed, actor), validateStatusChange(ticket, changed), validateTagCount(changed.Tags),
	)
}

func validateNotClosed(ticket store.Ticket) error {
	if ticket.Status == statusClosed {
		return apperror.New(apperror.KindConflict, "ticket_closed", "ticket %s is closed and read-only", ticket.ID)
	}
	return nil
}

func validateReassignment(before, after store.Ticket, actor identity.Actor) error {
	belongsToOtherAgent := before.AssigneeID != nil && *before.AssigneeID != actor.UserID
	isReassigned := !isSameID(before.AssigneeID, after.AssigneeID) || !isSameID(before.GroupID, after.GroupID)
	if belongsToOtherAgent && isReassigned && !actor.IsAdmin() {
		return apperror.New(apperror.KindForbidden, "reassign_forbidden", "only an admin can change assigneeId or groupId of another agent's ticket")
	}
	return nil
}

func validateStatusChange(before, after store.Ticket) error {
	if after.Status == before.Status {
		return nil
	}
	return workspace.ValidateRequestedStatus(api.TicketStatus(after.Status))
}

func validateTagCount(tags []string) error {
	if len(tags) > maximumTagCount {
		return apperror.NewInvalid("tags", "must have at most %d items, got %d", maximumTagCount, len(tags)).WithCode("too_many_tags")
	}
	return nil
}

// convertReferenceError names the field whose id is not in the ticket's workspace. It returns any other err unchanged.
func convertReferenceError(err error, ticket store.Ticket) error {
	switch {
	case database.IsConstraintViolation(err, "tickets_assignee_fkey"):
		return apperror.NewInvalid("assigneeId", "must be a member of the workspace, got %s", ticket.AssigneeID)
	case database.IsConstraintViolation(err, "tickets_group_fkey"):
		return apperror.NewInvalid("groupId", "must be a group of the workspace, got %s", ticket.GroupID)
	default:
		return err
	}
}

// normalizeTags returns the distinct, non-blank tags in lower case, in their given order.
func normalizeTags(tags []string) []string {
	var normalized []string
	for _, tag := range tags {
		if tag = strings.ToLower(textinput.NormalizeLine(tag)); tag != "" && !slices.Contains(normalized, tag) {
			normalized = append(normalized, tag)
		}
	}
	return normalized
}

func isSameID(first, second *uuid.UUID) bool {
	return first == second || (first != nil && second != nil && *first == *second)
}
