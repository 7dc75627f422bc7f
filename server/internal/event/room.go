package event

import (
	"strings"

	"github.com/google/uuid"
)

const visitorRoomPrefix = "visitor:"

// Room is a set of sockets that an event goes to.
type Room string

// GetWorkspaceRoom returns the room of every agent socket that is connected to the workspace.
func GetWorkspaceRoom(workspaceID uuid.UUID) Room {
	return Room("workspace:" + workspaceID.String())
}

// GetMemberRoom returns the room of one user's sockets that are connected to the workspace.
func GetMemberRoom(workspaceID, userID uuid.UUID) Room {
	return Room("member:" + workspaceID.String() + ":" + userID.String())
}

// GetUserRoom returns the room of one user's sockets in every workspace.
func GetUserRoom(userID uuid.UUID) Room {
	return Room("user:" + userID.String())
}

// GetSessionRoom returns the room of the sockets of one signed-in device.
func GetSessionRoom(sessionID uuid.UUID) Room {
	return Room("session:" + sessionID.String())
}

// GetVisitorRoom returns the room of the sockets of one site visitor.
func GetVisitorRoom(visitorID uuid.UUID) Room {
	return Room(visitorRoomPrefix + visitorID.String())
}

// IsVisitorRoom reports whether the room holds visitor sockets, not agent sockets.
func (r Room) IsVisitorRoom() bool {
	return strings.HasPrefix(string(r), visitorRoomPrefix)
}
