package mailbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/internal/mailbox/store"
	"github.com/covedesk/covedesk/server/internal/mailparse"
	"github.com/covedesk/covedesk/server/internal/textinput"
)

// PollInterval is how often PollMailboxes runs.
const PollInterval = 10 * time.Second

const (
	pollTimeout        = 5 * time.Minute
	maximumErrorLength = 300
)

// PollMailboxes imports the new mail of every IMAP mailbox. A poll that takes longer than
// PollInterval continues in the background, so that a slow server delays no other mailbox.
// Instances can poll at the same time, because a Message-ID is stored once and progress only advances.
func (s *Service) PollMailboxes(ctx context.Context) error {
	mailboxIDs, err := s.queries.ListIMAPMailboxIDs(ctx)
	if err != nil {
		return fmt.Errorf("list IMAP mailboxes: %w", err)
	}
	var group errgroup.Group
	for _, mailboxID := range mailboxIDs {
		results := s.activePolls.DoChan(mailboxID.String(), func() (any, error) { return nil, s.pollMailbox(context.WithoutCancel(ctx), mailboxID) })
		group.Go(func() error {
			select {
			case result := <-results:
				return result.Err
			case <-s.Clock.After(PollInterval):
				return nil
			case <-ctx.Done():
				return ctx.Err()
			}
		})
	}
	return group.Wait()
}

func (s *Service) pollMailbox(ctx context.Context, mailboxID uuid.UUID) error {
	pollContext, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	if err := s.importNewMessages(pollContext, mailboxID); err != nil {
		saveError := s.queries.SetConnectionError(ctx, store.SetConnectionErrorParams{ID: mailboxID, ConnectionError: s.describeError(err)})
		return errors.Join(fmt.Errorf("poll mailbox %s: %w", mailboxID, err), saveError)
	}
	return nil
}

func (s *Service) importNewMessages(ctx context.Context, mailboxID uuid.UUID) error {
	startedAt := s.Clock.Now()
	mailbox, err := s.queries.GetMailbox(ctx, mailboxID)
	if err != nil {
		return err
	}
	session, err := s.connectMailbox(ctx, mailbox)
	if err != nil {
		return err
	}
	defer session.close()
	uids, err := listNewUIDs(session, mailbox)
	if err != nil {
		return err
	}
	for _, uid := range uids {
		if err := s.importIMAPMessage(ctx, session, mailbox, uid); err != nil {
			return err
		}
	}
	return s.queries.FinishPoll(ctx, store.FinishPollParams{ID: mailbox.ID, UIDValidity: session.uidValidity, LastUID: session.lastUID, SynchronizedAt: startedAt})
}

// listNewUIDs goes by arrival time when the server has renumbered the mailbox.
func listNewUIDs(session *imapSession, mailbox store.Mailbox) ([]imap.UID, error) {
	if session.uidValidity != mailbox.UIDValidity {
		return session.listUIDsSince(mailbox.SynchronizedAt)
	}
	return session.listUIDsAfter(mailbox.LastUID)
}

// importIMAPMessage skips a message that cannot be parsed. After any other error, the next poll starts at this message.
func (s *Service) importIMAPMessage(ctx context.Context, session *imapSession, mailbox store.Mailbox, uid imap.UID) error {
	content, isFound, err := session.fetchMessage(uid)
	if err != nil || !isFound {
		return err
	}
	saveProgress := func(ctx context.Context) error {
		return s.queries.SaveProgress(ctx, store.SaveProgressParams{ID: mailbox.ID, UIDValidity: session.uidValidity, UID: int64(uid)})
	}
	message, err := mailparse.Parse(content)
	if err == nil {
		_, err = s.importMessage(ctx, message, source{workspaceID: mailbox.WorkspaceID, mailbox: &mailbox, saveProgress: saveProgress})
		return err
	}
	s.Logger.WarnContext(ctx, "skip message that cannot be parsed", "mailboxId", mailbox.ID, "uid", uid)
	messageError := s.describeError(fmt.Errorf("skipped UID %d: %w", uid, err))
	return errors.Join(s.queries.SetMessageError(ctx, store.SetMessageErrorParams{ID: mailbox.ID, MessageError: messageError}), saveProgress(ctx))
}

func (s *Service) describeError(err error) string {
	return s.Clock.Now().UTC().Format(time.RFC3339) + " " + textinput.TruncateLine(err.Error(), maximumErrorLength)
}
