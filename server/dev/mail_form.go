package main

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	netmail "net/mail"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/wneessen/go-mail"

	"github.com/covedesk/covedesk/server/internal/mailbox"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
)

// customerEmailForm is a new email to the helpdesk, or with InReplyTo an answer to a captured one.
type customerEmailForm struct {
	Name      string `form:"name"`
	From      string `form:"from"`
	Subject   string `form:"subject"`
	Text      string `form:"text"`
	InReplyTo string `form:"inReplyTo"`
	// WorkspaceID defaults to the main workspace.
	WorkspaceID string `form:"workspaceId"`
}

func (d *devServer) handleCustomerEmail(c *gin.Context) {
	var form customerEmailForm
	if err := c.Bind(&form); err != nil {
		return
	}
	result, err := d.importCustomerEmail(c.Request.Context(), form)
	if err != nil {
		c.String(http.StatusBadRequest, err.Error())
		return
	}
	if result.Outcome != mailbox.OutcomeStored {
		c.String(http.StatusOK, string(result.Outcome))
		return
	}
	c.Redirect(http.StatusSeeOther, fmt.Sprintf("/dev?ticket=%d#email", result.Ticket.Number))
}

func (d *devServer) importCustomerEmail(ctx context.Context, form customerEmailForm) (mailbox.ImportResult, error) {
	workspaceID, err := d.findRecipientWorkspaceID(ctx, form)
	if err != nil {
		return mailbox.ImportResult{}, err
	}
	message := mail.NewMsg()
	message.FromMailAddress(&netmail.Address{Name: form.Name, Address: form.From})
	message.Subject(form.Subject)
	message.SetBodyString(mail.TypeTextPlain, form.Text+d.quoteCapturedEmail(form.InReplyTo))
	if form.InReplyTo != "" {
		message.SetGenHeader(mail.HeaderInReplyTo, "<"+form.InReplyTo+">")
	}
	return d.Mailboxes.ImportEmail(ctx, workspaceID, message.NewReader())
}

func (d *devServer) findRecipientWorkspaceID(ctx context.Context, form customerEmailForm) (uuid.UUID, error) {
	workspaceID, err := uuid.Parse(cmp.Or(form.WorkspaceID, d.team.MainWorkspace.ID.String()))
	if err == nil && form.InReplyTo != "" {
		err = d.DB.QueryRow(ctx, "SELECT coalesce(workspace_id, $2) FROM outbound_emails WHERE message_id = $1", form.InReplyTo, workspaceID).Scan(&workspaceID)
	}
	return workspaceID, err
}

// quoteCapturedEmail returns the history that a mail program appends to an answer.
func (d *devServer) quoteCapturedEmail(messageID string) string {
	emails := d.smtpServer.ListEmails()
	index := slices.IndexFunc(emails, func(captured mailcapture.Email) bool { return captured.MessageID == messageID })
	if index < 0 {
		return ""
	}
	original := emails[index]
	return fmt.Sprintf("\n\nOn %s, %s wrote:\n> %s", original.Envelope.GetHeader("Date"), original.From, strings.ReplaceAll(original.Text, "\n", "\n> "))
}
