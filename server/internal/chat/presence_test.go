package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

func TestPageURLIsStoredWithoutQueryOrFragment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	for path, expectedPath := range map[string]string{"/reset?token=secret#step": "/reset", "/sale/50%-off": "/sale/50%25-off"} {
		visitor.SendHeartbeat(path)

		assert.Equal(t, testserver.SiteOrigin+expectedPath, f.listVisitors()[0].PageURL)
	}
}

func TestPageURLMustBeAWebAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.TryConnectVisitor(api.VisitorHandshake{PageURL: "javascript:void(0)"}, http.Header{})

	assert.ErrorContains(t, err, "validation_failed")
}

func TestPresenceExpiresSixtySecondsAfterTheLastHeartbeat(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	f.advanceTime(30 * time.Second)
	visitor.SendHeartbeat("/")

	f.advanceTime(59 * time.Second)
	assert.Len(t, f.listVisitors(), 1)
	f.advanceTime(time.Second)
	assert.Empty(t, f.listVisitors())
}

func TestTimeOnSiteContinuesAcrossPages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	f.advanceTime(30 * time.Second)

	visitor.SendHeartbeat("/pricing")

	assert.Equal(t, testserver.StartTime, f.listVisitors()[0].ArrivedAt)
}

func TestTimeOnSiteRestartsAfterLeaving(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	visitor := f.ConnectVisitor()
	f.advanceTime(time.Hour)

	visitor.SendHeartbeat("/")

	assert.Equal(t, testserver.StartTime.Add(time.Hour), f.listVisitors()[0].ArrivedAt)
}

func TestVisitorChangesArriveInOneBatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	adminSocket := f.admin.Connect()
	f.ConnectVisitor()
	f.advanceTime(time.Minute)
	f.ConnectVisitor().SendHeartbeat("/pricing")

	require.NoError(t, f.Chats.PublishVisitorUpdates(t.Context()))

	update := testserver.WaitForEvent[api.VisitorUpdate](adminSocket, "visitor:update")
	require.Len(t, update.Visitors, 2)
	assert.False(t, update.Visitors[0].IsPresent)
	assert.Equal(t, testserver.SiteOrigin+"/pricing", update.Visitors[1].PageURL)
	assert.Equal(t, 1, update.VisitorCount)
}

func TestHeartbeatOnTheSamePageIsNotPublished(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	unchanged := f.ConnectVisitor()
	require.NoError(t, f.Chats.PublishVisitorUpdates(t.Context()))
	adminSocket := f.admin.Connect()
	unchanged.SendHeartbeat("/")
	f.ConnectVisitor()

	require.NoError(t, f.Chats.PublishVisitorUpdates(t.Context()))

	assert.Len(t, testserver.WaitForEvent[api.VisitorUpdate](adminSocket, "visitor:update").Visitors, 1)
}

func TestLargeBatchHoldsOnlyTheCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	adminSocket := f.admin.Connect()
	for range 21 {
		f.ConnectVisitor()
	}

	require.NoError(t, f.Chats.PublishVisitorUpdates(t.Context()))

	update := testserver.WaitForEvent[api.VisitorUpdate](adminSocket, "visitor:update")
	assert.Equal(t, api.VisitorUpdate{Visitors: []api.Visitor{}, VisitorCount: 21, IsTruncated: true}, update)
}

func TestVisitorListHasPagesOfFifty(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 51 {
		f.ConnectVisitor()
	}

	firstPage := testserver.Decode[api.VisitorList](f.admin.Get("/visitors"))
	secondPage := testserver.Decode[api.VisitorList](f.admin.Get("/visitors?cursor=" + *firstPage.NextCursor))

	assert.Len(t, firstPage.Items, 50)
	require.Len(t, secondPage.Items, 1)
	assert.NotContains(t, firstPage.Items, secondPage.Items[0])
}

func TestPruningKeepsOnlyVisitorsWhoChatted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ConnectVisitor()
	started := f.startVisitorChat()
	f.advanceTime(time.Minute)
	f.advanceTime(24 * time.Hour)

	require.NoError(t, f.Chats.DeleteExpiredVisitors(t.Context()))

	var visitorIDs []uuid.UUID
	require.NoError(t, f.DB.QueryRow(t.Context(), "SELECT array_agg(id) FROM visitors").Scan(&visitorIDs))
	assert.Equal(t, []uuid.UUID{f.getChat(started).VisitorID}, visitorIDs)
}
