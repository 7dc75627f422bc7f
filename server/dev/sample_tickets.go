package main

import (
	"embed"
	"fmt"
	"time"

	"go.yaml.in/yaml/v3"

	"github.com/covedesk/covedesk/server/api"
)

//go:embed sample_tickets
var sampleTicketFiles embed.FS

// sampleHelpdesk is the content of one workspace's file in sample_tickets.
type sampleHelpdesk struct {
	Customers []sampleCustomer
	Tickets   []sampleTicket
}

type sampleCustomer struct {
	Name         string
	Email        string
	Organization string
	Phone        string
}

// sampleTicket names its requester by full name and members by first name.
type sampleTicket struct {
	Number    int
	Subject   string
	Requester string
	// Age is the time since the last message.
	Age      time.Duration
	Assignee string
	Status   api.TicketStatus
	Priority api.TicketPriority
	Channel  api.TicketChannel
	Group    string
	Tags     []string
	// SLADueIn replaces the computed due time, which depends on the hour and weekday of seeding.
	SLADueIn time.Duration `yaml:"slaDueIn"`
	IsUnread bool          `yaml:"isUnread"`
	Thread   []sampleMessage
}

// sampleMessage has its text in one of Customer, Reply and Note.
type sampleMessage struct {
	Customer string
	Reply    string
	Note     string
	// Author is the assignee by default.
	Author string
	// File is a customer's attachment in sample_tickets/files.
	File string
}

func readSampleHelpdesk(fileName string) (sampleHelpdesk, error) {
	var helpdesk sampleHelpdesk
	content, err := sampleTicketFiles.ReadFile("sample_tickets/" + fileName)
	if err != nil {
		return helpdesk, err
	}
	if err := yaml.Unmarshal(content, &helpdesk); err != nil {
		return helpdesk, fmt.Errorf("parse %s: %w", fileName, err)
	}
	return helpdesk, nil
}
