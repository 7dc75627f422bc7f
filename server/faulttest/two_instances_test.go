//go:build faults

package faulttest

import (
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/database"
)

const siteOrigin = "https://shop.example"

// connectSocket returns a function that reports whether the admin's socket has received an event.
func (c *cluster) connectSocket(instanceIndex int) (hasReceived func(name string) bool) {
	c.t.Helper()
	var names sync.Map
	socket, err := c.getClient(instanceIndex).ConnectSocket(c.t.Context(), func(name string, _ json.RawMessage) { names.Store(name, true) })
	require.NoError(c.t, err)
	c.t.Cleanup(func() { socket.Close() })
	return func(name string) bool {
		_, ok := names.Load(name)
		return ok
	}
}

func TestEventReachesSocketOnOtherInstance(t *testing.T) {
	c := startCluster(t)
	hasReceived := c.connectSocket(1)

	c.createTicket()

	waitUntil(t, "ticket:updated arrives", func() bool { return hasReceived("ticket:updated") })
}

func TestRevocationClosesSocketOnOtherInstance(t *testing.T) {
	c := startCluster(t)
	hasReceived := c.connectSocket(1)

	require.NoError(t, c.getClient(0).SendJSON(t.Context(), http.MethodPost, "/auth/logout", nil, nil))

	waitUntil(t, "the socket closes", func() bool { return hasReceived("disconnect") })
}

func TestRevocationRefusesRequestOnOtherInstance(t *testing.T) {
	c := startCluster(t)

	require.NoError(t, c.getClient(0).SendJSON(t.Context(), http.MethodPost, "/auth/logout", nil, nil))

	assert.ErrorContains(t, c.getClient(1).SendJSON(t.Context(), http.MethodGet, "/me", nil, nil), "session_revoked")
}

func TestWrongCodesAddUpAcrossInstances(t *testing.T) {
	c := startCluster(t)
	enrollment := callAPI[api.TwoFactorEnrollment](c, 0, http.MethodPost, "/me/two-factor/enroll", map[string]string{"password": c.password})
	code, err := totp.GenerateCode(enrollment.Secret, time.Now())
	require.NoError(t, err)
	callAPI[any](c, 0, http.MethodPost, "/me/two-factor/enable", map[string]string{"code": code})
	expiredCode, err := totp.GenerateCode(enrollment.Secret, time.Now().Add(-time.Hour))
	require.NoError(t, err)

	var lockouts []bool
	for attempt := range 5 {
		answer := api.ChallengeAnswer{ChallengeToken: c.signIn(attempt % 2).ChallengeToken, Code: expiredCode}
		err := c.getClient(attempt%2).SendJSON(t.Context(), http.MethodPost, "/auth/mfa", answer, nil)
		require.Error(t, err)
		lockouts = append(lockouts, strings.Contains(err.Error(), "status 429"))
	}

	assert.Equal(t, []bool{false, false, false, false, true}, lockouts)
}

func TestCapacityCapHoldsAcrossInstances(t *testing.T) {
	c := startCluster(t)
	c.runCommand("widget", "add-origin", siteOrigin, "--workspace", c.workspaceID.String())
	wholeDay := []string{"00:00", "24:00"}
	callAPI[any](c, 0, http.MethodPatch, "/chat-routing", map[string]any{
		"workingHours": api.WorkingHours{
			"monday": wholeDay, "tuesday": wholeDay, "wednesday": wholeDay, "thursday": wholeDay, "friday": wholeDay, "saturday": wholeDay, "sunday": wholeDay,
		},
		"agents": []api.CapacityChange{{UserID: callAPI[api.User](c, 0, http.MethodGet, "/me", nil).ID, CapacityCap: 2}},
	})
	callAPI[any](c, 0, http.MethodPatch, "/me/availability", api.AvailabilityChange{Online: true})

	var visitors errgroup.Group
	for index := range 20 {
		visitors.Go(func() error { return c.startVisitorChat(index % 2) })
	}
	require.NoError(t, visitors.Wait())

	countByStatus := map[api.ChatStatus]int{}
	for _, chat := range callAPI[api.ChatList](c, 0, http.MethodGet, "/chats", nil).Items {
		countByStatus[chat.Status]++
	}
	assert.Equal(t, map[api.ChatStatus]int{api.ChatStatusActive: 2, api.ChatStatusQueued: 18}, countByStatus)
}

func (c *cluster) startVisitorChat(instanceIndex int) error {
	handshake := api.VisitorHandshake{WorkspaceID: c.workspaceID, PageURL: siteOrigin}
	header := http.Header{"Origin": {siteOrigin}}
	socket, err := apiclient.ConnectVisitor(c.t.Context(), c.instances[instanceIndex].URL, handshake, header, func(string, json.RawMessage) {})
	if err != nil {
		return err
	}
	c.t.Cleanup(func() { socket.Close() })
	_, err = socket.SendEvent("chat:send", api.VisitorChatMessageInput{Body: "Hello", IdempotencyKey: "first"})
	return err
}

func TestSLAWarningIsStoredOnceByTwoInstances(t *testing.T) {
	c := startCluster(t)
	ticket := c.createTicket()
	db, err := database.Open(t.Context(), c.postgres.url)
	require.NoError(t, err)
	defer db.Close()
	countNotifications := func() int {
		return len(callAPI[api.NotificationList](c, 0, http.MethodGet, "/notifications", nil).Items)
	}

	// Each instance runs the job when it starts.
	c.restartInstances(func() {
		_, err = db.Exec(t.Context(), "UPDATE tickets SET sla_due_at = now() + interval '10 minutes' WHERE id = $1", ticket.ID)
		require.NoError(t, err)
	})
	waitUntil(t, "the warning is stored", func() bool { return countNotifications() > 0 })
	c.restartInstances(func() {})

	assert.Equal(t, 1, countNotifications())
}
