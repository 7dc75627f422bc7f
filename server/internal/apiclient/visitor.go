package apiclient

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"github.com/covedesk/covedesk/server/api"
)

// ConnectVisitor connects as the chat widget does. header must hold an Origin that the workspace allows.
func ConnectVisitor(ctx context.Context, baseURL string, handshake api.VisitorHandshake, header http.Header, listener EventListener) (*Socket, error) {
	auth := map[string]any{
		"workspaceId": handshake.WorkspaceID.String(),
		"token":       handshake.Token,
		"pageUrl":     handshake.PageURL,
		"timezone":    handshake.Timezone,
	}
	return ConnectSocket(ctx, baseURL, "/visitor", auth, header, listener)
}

// CallEvent emits an event that must succeed, and returns the data of its acknowledgement.
func CallEvent[Data any](connection *Socket, name string, payload any) (Data, error) {
	var data Data
	acknowledgement, err := connection.SendEvent(name, payload)
	if err != nil {
		return data, err
	}
	if acknowledgement.Error != nil {
		return data, fmt.Errorf("event %s: %s: %s", name, acknowledgement.Error.Code, acknowledgement.Error.Message)
	}
	err = json.Unmarshal(acknowledgement.Data, &data)
	return data, err
}
