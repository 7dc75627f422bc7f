package ticket

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/customer"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/ratelimit"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

var contactFormLimit = ratelimit.Limit{Name: "contact_form", Count: 10, Window: 10 * time.Minute}

// ContactForm is what a customer typed into the public contact page.
type ContactForm struct {
	Name    string
	Email   string
	Subject string
	Message string
	// Nonce identifies one page load, so that submitting it twice creates one ticket.
	Nonce string
}

// ListInvalidFields returns the names of the fields that are blank, too long or malformed, in the page's order.
func (f ContactForm) ListInvalidFields() []string {
	_, nameError := textinput.ParseLine("name", f.Name, customer.MaximumNameLength)
	_, emailError := textinput.ParseEmail("email", f.Email)
	_, subjectError := textinput.ParseLine("subject", f.Subject, MaximumSubjectLength)
	messageError := textinput.ValidateLength("message", textinput.NormalizeText(f.Message), 1, MaximumBodyLength)
	var fields []string
	for _, err := range []error{nameError, emailError, subjectError, messageError} {
		if fieldError, isInvalid := errors.AsType[*apperror.Error](err); isInvalid {
			fields = append(fields, fieldError.Field)
		}
	}
	return fields
}

// SubmitContactForm creates a web ticket, and its customer if the address is new. Only valid forms count
// toward the client's rate limit.
func (s *Service) SubmitContactForm(ctx context.Context, workspaceID uuid.UUID, form ContactForm, clientIP string) (api.Ticket, error) {
	if fields := form.ListInvalidFields(); len(fields) > 0 {
		return api.Ticket{}, apperror.NewInvalid(fields[0], "is blank, too long or malformed")
	}
	if err := s.Limiter.ConsumeAttempt(ctx, contactFormLimit, workspaceID.String()+":"+ratelimit.GetNetworkKey(clientIP)); err != nil {
		return api.Ticket{}, err
	}
	return database.CallInTransaction(ctx, s.DB, func(ctx context.Context) (api.Ticket, error) {
		requester, err := s.customers.FindOrCreateCustomer(ctx, workspaceID, form.Name, form.Email)
		if err != nil {
			return api.Ticket{}, err
		}
		message := CustomerMessage{CustomerID: requester.ID, Body: textinput.NormalizeText(form.Message), IsUnverified: true}
		draft := newDraft(workspaceID, requester.ID, textinput.NormalizeLine(form.Subject), api.TicketChannelWeb)
		// The key covers the content too, so a customer who goes back and edits the form loses nothing.
		draft.IdempotencyKey = new(fmt.Sprintf("contact:%x", sha256.Sum256(fmt.Appendf(nil, "%q", form))))
		if stored, isRepeated, err := s.findRepeatedTicket(ctx, draft, message.Body, false); err != nil || isRepeated {
			return stored, err
		}
		return s.insertCustomerTicket(ctx, draft, message)
	})
}
