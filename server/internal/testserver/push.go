package testserver

import "github.com/covedesk/covedesk/server/internal/config"

type pushCapture struct{}

func (s *Server) startPushCapture(settings *config.Config) {
}
