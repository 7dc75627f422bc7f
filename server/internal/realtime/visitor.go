package realtime

func (s *Server) registerVisitorNamespace() {
}
