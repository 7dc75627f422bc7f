package attachment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apperror"
	"github.com/covedesk/covedesk/server/internal/attachment"
)

func requireErrorCode(t *testing.T, err error, expectedCode string) {
	t.Helper()
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	require.Equal(t, expectedCode, refusal.Code)
}

func TestClaimKeepsOrderOfIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first, second := f.uploadFile("first.pdf", pdfContent), f.uploadFile("second.png", pngContent)

	claimed, err := f.claimFiles(f.agent, second.ID, first.ID)

	require.NoError(t, err)
	assert.Equal(t, []api.Attachment{second, first}, claimed)
}

func TestClaimRefusesElevenFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.claimFiles(f.agent, make([]uuid.UUID, attachment.MaximumCount+1)...)

	requireErrorCode(t, err, attachment.CodeTooMany)
}

func TestClaimRefusesDuplicateIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadFile("invoice.pdf", pdfContent)

	_, err := f.claimFiles(f.agent, uploaded.ID, uploaded.ID)

	requireErrorCode(t, err, "validation_failed")
}

func TestClaimRefusesUploadOfAnotherAgent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	_, err := f.claimFiles(f.workspace.AddAgent("Hana Sato"), f.uploadFile("invoice.pdf", pdfContent).ID)

	requireErrorCode(t, err, attachment.CodeUnavailable)
}

func TestFileBelongsToOneMessage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	uploaded := f.uploadFile("internal-report.pdf", pdfContent)
	_, err := f.claimFiles(f.agent, uploaded.ID)
	require.NoError(t, err)

	_, err = f.claimFiles(f.agent, uploaded.ID)

	requireErrorCode(t, err, attachment.CodeUnavailable)
}

func TestClaimListsExpiredUploadsForAppToUploadAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expired := f.uploadFile("old.pdf", pdfContent)
	f.FakeClock.Advance(attachment.UnclaimedLifetime + time.Second)

	_, err := f.claimFiles(f.agent, expired.ID, f.uploadFile("new.pdf", pdfContent).ID)

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, attachment.CodeUnavailable, refusal.Code)
	assert.Equal(t, []uuid.UUID{expired.ID}, refusal.Details["attachmentIds"])
}

func TestPruneDeletesOnlyExpiredUnclaimedUploads(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	unused, sent := f.uploadFile("unused.pdf", pdfContent), f.uploadFile("sent.pdf", pdfContent)
	_, err := f.claimFiles(f.agent, sent.ID)
	require.NoError(t, err)
	f.FakeClock.Advance(attachment.UnclaimedLifetime + time.Second)
	recent := f.uploadFile("recent.pdf", pdfContent)

	require.NoError(t, f.Attachments.DeleteUnclaimedAttachments(t.Context()))

	f.agent.Get("/attachments/" + unused.ID.String()).RequireStatus(http.StatusNotFound)
	f.agent.Get("/attachments/" + sent.ID.String()).RequireStatus(http.StatusOK)
	f.agent.Get("/attachments/" + recent.ID.String()).RequireStatus(http.StatusOK)
	assert.Len(t, f.listStoredFiles(), 2)
}
