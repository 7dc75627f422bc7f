package testserver

import "github.com/covedesk/covedesk/server/internal/config"

type mailCapture struct{}

func (s *Server) startMailCapture(settings *config.Config) {
}
