package ticket

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/nullvalue"
	"github.com/covedesk/covedesk/server/internal/ticket/store"
)

// listPropertyChanges compares two states of a ticket. The assignee's and group's names are left empty.
func listPropertyChanges(before, after store.Ticket) []api.PropertyChange {
	var changes []api.PropertyChange
	if before.Status != after.Status {
		changes = append(changes, api.PropertyChange{Field: api.PropertyChangeFieldStatus, Value: after.Status})
	}
	if before.Priority != after.Priority {
		changes = append(changes, api.PropertyChange{Field: api.PropertyChangeFieldPriority, Value: after.Priority})
	}
	if !isSameID(before.AssigneeID, after.AssigneeID) {
		changes = append(changes, api.PropertyChange{Field: api.PropertyChangeFieldAssignee, AssigneeID: after.AssigneeID})
	}
	if !isSameID(before.GroupID, after.GroupID) {
		changes = append(changes, api.PropertyChange{Field: api.PropertyChangeFieldGroup})
	}
	addedTags, removedTags := subtractTags(after.Tags, before.Tags), subtractTags(before.Tags, after.Tags)
	if len(addedTags)+len(removedTags) > 0 {
		changes = append(changes, api.PropertyChange{Field: api.PropertyChangeFieldTags, AddedTags: addedTags, RemovedTags: removedTags})
	}
	return changes
}

// addChangeEntry records changes in the thread. It copies the names, so that the entry outlives a member or group.
func (s *Service) addChangeEntry(ctx context.Context, saved api.Ticket, changes []api.PropertyChange, agentID *uuid.UUID) error {
	if len(changes) == 0 {
		return nil
	}
	for index, change := range changes {
		switch change.Field {
		case api.PropertyChangeFieldAssignee:
			changes[index].Value = nullvalue.GetOrZero(saved.AssigneeName)
		case api.PropertyChangeFieldGroup:
			changes[index].Value = nullvalue.GetOrZero(saved.GroupName)
		}
	}
	entry := store.CreateMessageParams{WorkspaceID: saved.WorkspaceID, TicketID: saved.ID, Kind: string(api.MessageKindChange), AgentID: agentID}
	_, err := s.addThreadEntry(ctx, entry, messageMetadata{Changes: changes})
	return err
}

func subtractTags(tags, excludedTags []string) []string {
	return slices.DeleteFunc(slices.Clone(tags), func(tag string) bool { return slices.Contains(excludedTags, tag) })
}
