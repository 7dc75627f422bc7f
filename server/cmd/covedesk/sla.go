package main

import (
	"context"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/ticket"
)

var ticketPriorities = []api.TicketPriority{api.TicketPriorityUrgent, api.TicketPriorityHigh, api.TicketPriorityNormal, api.TicketPriorityLow}

func (c *commandLine) newSLACommand() *cobra.Command {
	listCommand := c.bindWorkspaceAction(&cobra.Command{Use: "list", Short: "List the reply target of each priority"}, printReplyTargets)
	return newCommandGroup("sla", "Manage reply targets", listCommand, c.newSLASetCommand())
}

func (c *commandLine) newSLASetCommand() *cobra.Command {
	command := &cobra.Command{
		Use:     "set",
		Short:   "Change reply targets for future customer messages",
		Example: "  covedesk sla set --workspace ID --urgent 45m --low 16h",
	}
	flagValues := map[api.TicketPriority]*time.Duration{}
	var flagNames []string
	for _, priority := range ticketPriorities {
		flagValues[priority] = command.Flags().Duration(string(priority), 0, "working time for priority "+string(priority)+", such as 45m or 4h")
		flagNames = append(flagNames, string(priority))
	}
	command.MarkFlagsOneRequired(flagNames...)
	return c.bindWorkspaceAction(command, func(ctx context.Context, run invocation) error {
		targets := ticket.ReplyTargets{}
		for priority, target := range flagValues {
			if command.Flags().Changed(string(priority)) {
				targets[priority] = *target
			}
		}
		if err := run.Tickets.UpdateReplyTargets(ctx, run.workspace.ID, targets); err != nil {
			return err
		}
		return printReplyTargets(ctx, run)
	})
}

func printReplyTargets(ctx context.Context, run invocation) error {
	targets, err := run.Tickets.GetReplyTargets(ctx, run.workspace.ID)
	if err != nil {
		return err
	}
	rows := [][]string{{"PRIORITY", "WORKING TIME"}}
	for _, priority := range ticketPriorities {
		rows = append(rows, []string{string(priority), strings.TrimSuffix(targets[priority].String(), "0s")})
	}
	return run.printTable(rows)
}
