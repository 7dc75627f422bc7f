package mailbox

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/emersion/go-imap/v2"
	"github.com/emersion/go-imap/v2/imapclient"

	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/mailparse"
)

// The values of IMAPSettings.Security.
const (
	SecurityTLS      = "tls"
	SecuritySTARTTLS = "starttls"
	SecurityNone     = "none"
)

var transportBySecurity = map[string]struct {
	defaultPort int
	dial        func(address string, options *imapclient.Options) (*imapclient.Client, error)
}{
	SecurityTLS:      {993, imapclient.DialTLS},
	SecuritySTARTTLS: {143, imapclient.DialStartTLS},
	SecurityNone:     {143, imapclient.DialInsecure},
}

// IMAPSettings locates an IMAP mailbox. Only Host and Password are required.
type IMAPSettings struct {
	Host        string
	Port        int
	Security    string
	Username    string
	Password    string
	MailboxName string
}

func (s IMAPSettings) applyDefaults(address string) IMAPSettings {
	s.Host = strings.TrimSpace(s.Host)
	s.Security = cmp.Or(strings.ToLower(s.Security), SecurityTLS)
	s.Port = cmp.Or(s.Port, transportBySecurity[s.Security].defaultPort)
	s.Username = cmp.Or(strings.TrimSpace(s.Username), address)
	s.MailboxName = cmp.Or(s.MailboxName, "INBOX")
	return s
}

// imapSession is a connection with a mailbox selected read-only, so that no flag changes.
type imapSession struct {
	client      *imapclient.Client
	close       context.CancelFunc
	uidValidity int64
	// lastUID is the highest UID at the time of selection.
	lastUID int64
}

func openIMAPSession(ctx context.Context, settings IMAPSettings) (*imapSession, error) {
	transport, ok := transportBySecurity[settings.Security]
	if !ok {
		return nil, apperror.NewInvalid("security", "must be tls, starttls or none, got %q", settings.Security)
	}
	if settings.Host == "" {
		return nil, apperror.NewInvalid("host", "must not be empty")
	}
	address := net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port))
	client, err := transport.dial(address, nil)
	if err != nil {
		return nil, fmt.Errorf("connect to IMAP server %s with security %s: %w", address, settings.Security, err)
	}
	// The client takes no context. Closing it fails the pending command.
	ctx, cancel := context.WithCancel(ctx)
	context.AfterFunc(ctx, func() { _ = client.Close() })
	session := &imapSession{client: client, close: cancel}
	if err := session.selectMailbox(settings); err != nil {
		cancel()
		return nil, err
	}
	return session, nil
}

func (s *imapSession) selectMailbox(settings IMAPSettings) error {
	if err := s.client.Login(settings.Username, settings.Password).Wait(); err != nil {
		return fmt.Errorf("log in to IMAP server %s: %w", settings.Host, err)
	}
	selected, err := s.client.Select(settings.MailboxName, &imap.SelectOptions{ReadOnly: true}).Wait()
	if err != nil {
		return fmt.Errorf("select IMAP mailbox %q: %w", settings.MailboxName, err)
	}
	if selected.UIDNext == 0 {
		return errors.New("the IMAP server does not report UIDNEXT")
	}
	s.uidValidity, s.lastUID = int64(selected.UIDValidity), int64(selected.UIDNext)-1
	return nil
}

// listUIDsAfter returns the UIDs above uid, in order.
func (s *imapSession) listUIDsAfter(uid int64) ([]imap.UID, error) {
	if uid >= s.lastUID {
		return nil, nil
	}
	return s.searchUIDs(&imap.SearchCriteria{UID: []imap.UIDSet{{{Start: imap.UID(uid + 1), Stop: imap.UID(s.lastUID)}}}})
}

// listUIDsSince returns the UIDs of the messages that arrived at or after instant, in order.
func (s *imapSession) listUIDsSince(instant time.Time) ([]imap.UID, error) {
	// SEARCH compares only dates, in the server's timezone.
	candidates, err := s.searchUIDs(&imap.SearchCriteria{Since: instant.AddDate(0, 0, -1)})
	if err != nil || len(candidates) == 0 {
		return nil, err
	}
	messages, err := s.client.Fetch(imap.UIDSetNum(candidates...), &imap.FetchOptions{UID: true, InternalDate: true}).Collect()
	var uids []imap.UID
	for _, message := range messages {
		if !message.InternalDate.Before(instant.Truncate(time.Second)) {
			uids = append(uids, message.UID)
		}
	}
	slices.Sort(uids)
	return uids, err
}

func (s *imapSession) searchUIDs(criteria *imap.SearchCriteria) ([]imap.UID, error) {
	result, err := s.client.UIDSearch(criteria, nil).Wait()
	if err != nil {
		return nil, fmt.Errorf("search IMAP mailbox: %w", err)
	}
	return slices.Sorted(slices.Values(result.AllUIDs())), nil
}

// fetchMessage returns at most one byte more than the size limit. isFound is false for an expunged message.
func (s *imapSession) fetchMessage(uid imap.UID) (content []byte, isFound bool, err error) {
	section := &imap.FetchItemBodySection{Peek: true, Partial: &imap.SectionPartial{Size: mailparse.MaximumSizeBytes + 1}}
	messages, err := s.client.Fetch(imap.UIDSetNum(uid), &imap.FetchOptions{BodySection: []*imap.FetchItemBodySection{section}}).Collect()
	if err != nil {
		return nil, false, fmt.Errorf("fetch message with UID %d: %w", uid, err)
	}
	if len(messages) == 0 {
		return nil, false, nil
	}
	return messages[0].FindBodySection(section), true, nil
}
