package mailbox

import (
	"context"
	"errors"
	"io"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/internal/mailparse"
)

const importConcurrency = 8

// BatchResult is the result or the error of one input.
type BatchResult struct {
	ImportResult
	Err error
}

// ImportEmails imports the named inputs, several at a time, and returns their results in the same order.
// Messages of one sender or thread are stored in that order, so that a reply finds its ticket.
func (s *Service) ImportEmails(ctx context.Context, workspaceID uuid.UUID, names []string, openInput func(name string) (io.ReadCloser, error)) ([]BatchResult, error) {
	results := make([]BatchResult, len(names))
	order := importOrder{}
	var group errgroup.Group
	group.SetLimit(importConcurrency)
	for index := 0; index < len(names) && ctx.Err() == nil; index++ {
		result := &results[index]
		message, err := parseInput(names[index], openInput)
		if err != nil {
			result.Err = err
			continue
		}
		predecessors, done := order.addMessage(message)
		group.Go(func() error {
			defer close(done)
			for _, predecessor := range predecessors {
				<-predecessor
			}
			result.ImportResult, result.Err = s.importMessage(ctx, message, source{workspaceID: workspaceID})
			return nil
		})
	}
	return results, errors.Join(group.Wait(), ctx.Err())
}

func parseInput(name string, openInput func(name string) (io.ReadCloser, error)) (mailparse.Message, error) {
	input, err := openInput(name)
	if err != nil {
		return mailparse.Message{}, err
	}
	defer input.Close()
	return readMessage(input)
}

// importOrder maps a Message-ID or a sender to the channel that closes when its latest import ends.
type importOrder map[string]chan struct{}

func (o importOrder) addMessage(message mailparse.Message) (predecessors []chan struct{}, done chan struct{}) {
	done = make(chan struct{})
	for _, key := range slices.Concat(message.References, []string{message.MessageID, message.ReplyTo.Address}) {
		if predecessor, ok := o[key]; ok && predecessor != done {
			predecessors = append(predecessors, predecessor)
		}
		o[key] = done
	}
	return predecessors, done
}
