package realtime

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"github.com/covedesk/covedesk/server/api"
)

// deliveryLog holds the time of each room's latest event.
type deliveryLog struct {
	mutex       sync.Mutex
	timesByRoom map[socket.Room]time.Time
}

func (l *deliveryLog) recordDelivery(room socket.Room, deliveredAt time.Time) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.timesByRoom[room] = deliveredAt
}

func (l *deliveryLog) hasDeliveryAfter(rooms []socket.Room, start time.Time) bool {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.ContainsFunc(rooms, func(room socket.Room) bool { return l.timesByRoom[room].After(start) })
}

func (l *deliveryLog) deleteDeliveriesBefore(cutoff time.Time) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	maps.DeleteFunc(l.timesByRoom, func(_ socket.Room, deliveredAt time.Time) bool { return deliveredAt.Before(cutoff) })
}

// recordConnectStart stores when the app began to connect, from the handshake's elapsedMs.
func (s *Server) recordConnectStart(client *socket.Socket) {
	elapsedMilliseconds, _ := client.Handshake().Auth["elapsedMs"].(float64)
	client.SetData(s.Clock.Now().Add(-time.Duration(elapsedMilliseconds) * time.Millisecond))
}

// reportMissedEvents tells a connected socket that its rooms had an event while it was connecting. The app
// sends its first requests during that time, so their responses can predate the event.
func (s *Server) reportMissedEvents(client *socket.Socket) {
	if s.deliveries.hasDeliveryAfter(client.Rooms().Keys(), client.Data().(time.Time)) {
		_ = client.Emit("events:missed", api.EmptyPayload{})
	}
}
