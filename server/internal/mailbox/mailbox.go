package mailbox

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/database"
	"github.com/covedesk/covedesk/server/internal/mailbox/store"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// Settings describes a support address.
type Settings struct {
	Address string
	// DefaultGroupName is the group of the address's new tickets, or empty.
	DefaultGroupName string
	// IMAP is nil for an address whose mail arrives through ImportEmail.
	IMAP *IMAPSettings
}

// Summary is the state of a support address.
type Summary struct {
	Address          string
	IMAPHost         string
	DefaultGroupName string
	SynchronizedAt   time.Time
	ConnectionError  string
	MessageError     string
}

// SaveMailbox adds a support address or replaces its settings. It tests the IMAP connection first,
// and the mail that a new mailbox already holds is never imported.
func (s *Service) SaveMailbox(ctx context.Context, workspaceID uuid.UUID, settings Settings) error {
	address, err := textinput.ParseEmail("address", settings.Address)
	if err != nil {
		return err
	}
	row := store.SaveMailboxParams{
		ID: uuid.Must(uuid.NewV7()), WorkspaceID: workspaceID, Address: address, EncryptedIMAPPassword: []byte{}, SynchronizedAt: s.Clock.Now(),
	}
	if settings.DefaultGroupName != "" {
		group, err := s.workspaces.GetGroupByName(ctx, workspaceID, settings.DefaultGroupName)
		if err != nil {
			return err
		}
		row.DefaultGroupID = &group.ID
	}
	if settings.IMAP != nil {
		if err := s.setIMAPColumns(ctx, &row, settings.IMAP.applyDefaults(address)); err != nil {
			return err
		}
	}
	savedCount, err := s.queries.SaveMailbox(ctx, row)
	if err == nil && savedCount == 0 {
		return apperror.New(apperror.KindConflict, "mailbox_exists", "address %s belongs to another workspace", address)
	}
	return err
}

func (s *Service) setIMAPColumns(ctx context.Context, row *store.SaveMailboxParams, settings IMAPSettings) error {
	session, err := openIMAPSession(ctx, settings)
	if err != nil {
		return err
	}
	defer session.close()
	row.IMAPHost, row.IMAPPort, row.IMAPSecurity = settings.Host, settings.Port, settings.Security
	row.IMAPUsername, row.EncryptedIMAPPassword = settings.Username, s.Cipher.Encrypt(settings.Password)
	row.IMAPMailboxName, row.UIDValidity, row.LastUID = settings.MailboxName, session.uidValidity, session.lastUID
	return nil
}

// ListMailboxes returns the workspace's support addresses, the default sender first.
func (s *Service) ListMailboxes(ctx context.Context, workspaceID uuid.UUID) ([]Summary, error) {
	rows, err := s.queries.ListMailboxes(ctx, workspaceID)
	if err != nil {
		return nil, fmt.Errorf("list mailboxes of workspace %s: %w", workspaceID, err)
	}
	summaries := make([]Summary, len(rows))
	for index, row := range rows {
		summaries[index] = Summary{
			Address:          row.Mailbox.Address,
			IMAPHost:         row.Mailbox.IMAPHost,
			DefaultGroupName: row.DefaultGroupName,
			SynchronizedAt:   row.Mailbox.SynchronizedAt,
			ConnectionError:  row.Mailbox.ConnectionError,
			MessageError:     row.Mailbox.MessageError,
		}
	}
	return summaries, nil
}

// CheckConnection logs in to the IMAP server of a support address.
func (s *Service) CheckConnection(ctx context.Context, workspaceID uuid.UUID, address string) error {
	mailbox, err := s.getMailboxByAddress(ctx, workspaceID, address)
	if err != nil {
		return err
	}
	if mailbox.IMAPHost == "" {
		return apperror.NewInvalid("address", "%s has no IMAP settings", mailbox.Address)
	}
	session, err := s.connectMailbox(ctx, mailbox)
	if err != nil {
		return err
	}
	session.close()
	return nil
}

// DeleteMailbox removes a support address. Its tickets remain.
func (s *Service) DeleteMailbox(ctx context.Context, workspaceID uuid.UUID, address string) error {
	mailbox, err := s.getMailboxByAddress(ctx, workspaceID, address)
	if err != nil {
		return err
	}
	return s.queries.DeleteMailbox(ctx, mailbox.ID)
}

func (s *Service) getMailboxByAddress(ctx context.Context, workspaceID uuid.UUID, address string) (store.Mailbox, error) {
	mailbox, err := s.queries.GetMailboxByAddress(ctx, store.GetMailboxByAddressParams{WorkspaceID: workspaceID, Address: textinput.NormalizeEmail(address)})
	if database.IsNoRows(err) {
		return mailbox, apperror.NewNotFound("mailbox", address)
	}
	return mailbox, err
}

func (s *Service) connectMailbox(ctx context.Context, mailbox store.Mailbox) (*imapSession, error) {
	password, err := s.Cipher.Decrypt(mailbox.EncryptedIMAPPassword)
	if err != nil {
		return nil, err
	}
	return openIMAPSession(ctx, IMAPSettings{
		Host: mailbox.IMAPHost, Port: mailbox.IMAPPort, Security: mailbox.IMAPSecurity,
		Username: mailbox.IMAPUsername, Password: password, MailboxName: mailbox.IMAPMailboxName,
	})
}
