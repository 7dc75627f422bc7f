package main

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/internal/testserver"
)

const supportAddress = "support@northwind.example"

type mailboxOperator struct {
	t         *testing.T
	server    *testserver.Server
	workspace testserver.Workspace
	imap      *testserver.IMAPServer
}

func startMailboxOperator(t *testing.T) mailboxOperator {
	server := testserver.Start(t)
	return mailboxOperator{t: t, server: server, workspace: server.CreateWorkspace("Northwind"), imap: server.StartIMAPServer(supportAddress)}
}

func (o mailboxOperator) runSubcommand(standardInput string, arguments ...string) (string, error) {
	return runCommand(o.t, o.server, standardInput, append([]string{"mailbox"}, append(arguments, "--workspace", o.workspace.ID.String())...)...)
}

func (o mailboxOperator) connectMailbox(standardInput string, flags ...string) error {
	arguments := []string{"connect", supportAddress, "--host", o.imap.Settings.Host, "--port", strconv.Itoa(o.imap.Settings.Port)}
	_, err := o.runSubcommand(standardInput, append(arguments, flags...)...)
	return err
}

func (o mailboxOperator) getListing() string {
	output, err := o.runSubcommand("", "list")
	require.NoError(o.t, err)
	return output
}

func TestConnectedMailboxIsListed(t *testing.T) {
	t.Parallel()
	operator := startMailboxOperator(t)
	operator.workspace.AddGroup("Billing")

	require.NoError(t, operator.connectMailbox(operator.imap.Settings.Password+"\r\n", "--security", "none", "--group", "billing"))

	assert.Regexp(t, `support@northwind.example +127.0.0.1 +Billing`, operator.getListing())
}

func TestMailboxConnectUsesTLSByDefault(t *testing.T) {
	t.Parallel()
	operator := startMailboxOperator(t)

	err := operator.connectMailbox(operator.imap.Settings.Password)

	assert.ErrorContains(t, err, "with security tls")
}

func TestMailboxWithWrongPasswordIsNotSaved(t *testing.T) {
	t.Parallel()
	operator := startMailboxOperator(t)

	err := operator.connectMailbox("wrong", "--security", "none")

	require.ErrorContains(t, err, "log in to IMAP server")
	assert.NotContains(t, operator.getListing(), supportAddress)
}

func TestMailboxTestReportsAFailure(t *testing.T) {
	t.Parallel()
	operator := startMailboxOperator(t)
	require.NoError(t, operator.connectMailbox(operator.imap.Settings.Password, "--security", "none"))
	operator.imap.DeleteInbox()

	_, err := operator.runSubcommand("", "test", supportAddress)

	assert.ErrorContains(t, err, `select IMAP mailbox "INBOX"`)
}

func TestRemovedMailboxIsNotListed(t *testing.T) {
	t.Parallel()
	operator := startMailboxOperator(t)
	_, err := operator.runSubcommand("", "add", supportAddress)
	require.NoError(t, err)

	_, err = operator.runSubcommand("", "remove", "Support@Northwind.example")

	require.NoError(t, err)
	assert.NotContains(t, operator.getListing(), supportAddress)
}
