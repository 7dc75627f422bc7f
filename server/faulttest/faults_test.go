//go:build faults

package faulttest

import (
	"net/http"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
)

var faults = []struct {
	name string
	// injectAndRepair calls waitForProgress to require that replies succeed while the fault lasts.
	injectAndRepair func(c *cluster, waitForProgress func())
}{
	{"kill -9 of a server", func(c *cluster, waitForProgress func()) {
		c.instances[0].Kill()
		waitForProgress()
		require.NoError(c.t, c.startInstance(0))
	}},
	{"graceful restart of a server", func(c *cluster, waitForProgress func()) {
		require.NoError(c.t, c.instances[0].Stop())
		waitForProgress()
		require.NoError(c.t, c.startInstance(0))
	}},
	{"PostgreSQL crash and restart", func(c *cluster, _ func()) {
		c.postgres.crashAndRestart()
	}},
	{"Redis flush", func(c *cluster, _ func()) {
		require.NoError(c.t, c.redis.client.FlushAll(c.t.Context()).Err())
	}},
	{"Redis outage", func(c *cluster, waitForProgress func()) {
		c.redis.killProcess()
		waitForProgress()
		c.redis.startProcess()
	}},
	{"unresponsive Redis", func(c *cluster, waitForProgress func()) {
		require.NoError(c.t, c.redis.process.Process.Signal(syscall.SIGSTOP))
		waitForProgress()
		require.NoError(c.t, c.redis.process.Process.Signal(syscall.SIGCONT))
	}},
	{"SMTP outage", func(c *cluster, waitForProgress func()) {
		c.smtp.Stop()
		waitForProgress()
		require.NoError(c.t, c.smtp.Restart())
	}},
}

func TestFaultUnderWriteLoad(t *testing.T) {
	for _, fault := range faults {
		t.Run(fault.name, func(t *testing.T) {
			c := startCluster(t)
			load := c.startWriteLoad()
			load.waitForProgress()

			fault.injectAndRepair(c, load.waitForProgress)
			load.waitForProgress()
			load.stopWriters()
			storedBodies := load.listStoredBodies()

			t.Run("each acknowledged reply is stored once", func(t *testing.T) {
				assert.ElementsMatch(t, load.acknowledgedBodies, storedBodies)
			})
			t.Run("every reply is emailed", func(t *testing.T) {
				for _, body := range load.acknowledgedBodies {
					waitUntil(t, "reply "+body+" is emailed", func() bool { return c.hasCustomerEmail(body) })
				}
			})
			t.Run("the session stays valid", func(t *testing.T) {
				for index := range c.instances {
					// After a PostgreSQL restart, a request can still meet a broken pooled connection.
					waitUntil(t, "the token is accepted", func() bool {
						return c.getClient(index).SendJSON(t.Context(), http.MethodGet, "/me", nil, nil) == nil
					})
				}
			})
		})
	}
}

func TestTicketIsReadWhileRedisIsDown(t *testing.T) {
	c := startCluster(t)
	c.createTicket()
	c.redis.killProcess()
	c.instances[0].Kill()
	require.NoError(t, c.startInstance(0))

	assert.Len(t, callAPI[api.TicketList](c, 0, http.MethodGet, "/tickets", nil).Items, 1)
}

func TestReplyIsEmailedWhileRedisIsDown(t *testing.T) {
	c := startCluster(t)
	ticket := c.createTicket()
	c.redis.killProcess()

	c.sendReply(ticket, "Refunded.")

	waitUntil(t, "the reply is emailed", func() bool { return c.hasCustomerEmail("Refunded.") })
}

func TestEmailIsSentOnceAfterKillDuringItsAttempt(t *testing.T) {
	c := startCluster(t)
	ticket := c.createTicket()
	resumeSMTP := c.smtp.Stall()
	c.sendReply(ticket, "Refunded.")
	waitUntil(t, "the attempt starts", func() bool { return c.smtp.CountStalledSessions() == 1 })

	for _, instance := range c.instances {
		instance.Kill()
	}
	resumeSMTP()
	c.startInstances()

	waitUntil(t, "the reply is emailed", func() bool { return c.hasCustomerEmail("Refunded.") })
	assert.Len(t, c.listEmails(customerEmail), 1)
}

func (c *cluster) sendReply(ticket api.Ticket, body string) {
	c.t.Helper()
	callAPI[api.Message](c, 0, http.MethodPost, "/tickets/"+ticket.ID.String()+"/messages", api.MessageInput{Body: body, IdempotencyKey: "reply"})
}

func (c *cluster) hasCustomerEmail(text string) bool {
	return slices.ContainsFunc(c.listEmails(customerEmail), func(email mailcapture.Email) bool { return strings.Contains(email.Text, text) })
}
