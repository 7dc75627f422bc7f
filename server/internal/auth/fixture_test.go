package auth_test

import (
	"encoding/hex"
	"log/slog"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
	"github.com/covedesk/covedesk/server/internal/services"
	"github.com/covedesk/covedesk/server/internal/testserver"
)

const (
	day           = 24 * time.Hour
	totpPeriod    = 30 * time.Second
	wrongPassword = "not the password"
	newPassword   = "walnut ferry orbit 61"
	// totpSecret is the SHA-1 key of RFC 6238, appendix B, in base32.
	totpSecret = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ"
	wrongCode  = "000000"
)

var linkTokenPattern = regexp.MustCompile(`/password\?token=(\w+)`)

// fixture is a server with one agent, who is signed in on one device.
type fixture struct {
	*testserver.Server
	t         *testing.T
	workspace testserver.Workspace
	agent     *testserver.Client
	anonymous *testserver.Client
	email     string
}

func newFixture(t *testing.T, options ...func(*config.Config)) *fixture {
	t.Helper()
	server := testserver.Start(t, options...)
	workspace := server.CreateWorkspace("Northwind")
	agent := workspace.AddAgent("Sam Rivera")
	return &fixture{Server: server, t: t, workspace: workspace, agent: agent, anonymous: server.NewClient("", uuid.Nil), email: agent.User.Email}
}

// newTwoFactorFixture gives the agent a fixed secret, so that wrongCode is wrong in every run.
func newTwoFactorFixture(t *testing.T) *fixture {
	t.Helper()
	f := newFixture(t)
	_, err := f.DB.Exec(t.Context(), "UPDATE users SET encrypted_totp_secret = $1", f.Cipher.Encrypt(totpSecret))
	require.NoError(t, err)
	return f
}

// openInstance returns services that share only the database and Redis with the fixture's server.
func (f *fixture) openInstance(clock clockwork.Clock, logger *slog.Logger) *services.Services {
	instance, err := services.Open(f.t.Context(), f.Config, clock, logger)
	require.NoError(f.t, err)
	f.t.Cleanup(instance.Close)
	return instance
}

func trustLoopbackProxy(settings *config.Config) {
	settings.TrustedProxies = []string{"127.0.0.1"}
}

func (f *fixture) setForwardedIP(clientIP string) {
	f.anonymous.Header.Set("X-Forwarded-For", clientIP)
}

func (f *fixture) addDevice() *testserver.Client {
	return f.SignIn(f.agent.User, f.workspace.ID)
}

func (f *fixture) postSignIn(email, password string) testserver.Response {
	return f.anonymous.Post("/auth/login", api.SignInInput{Email: email, Password: password, DeviceName: "Pixel 10", Platform: "android"})
}

func (f *fixture) startChallenge() string {
	return testserver.Decode[api.SignInResult](f.postSignIn(f.email, testserver.Password)).ChallengeToken
}

func (f *fixture) postCode(challengeToken, code string) testserver.Response {
	return f.anonymous.Post("/auth/mfa", api.ChallengeAnswer{ChallengeToken: challengeToken, Code: code})
}

// signInWithCode answers a new challenge.
func (f *fixture) signInWithCode(code string) testserver.Response {
	return f.postCode(f.startChallenge(), code)
}

// postWrongCodes answers one new challenge codeCount times, and returns the last response.
func (f *fixture) postWrongCodes(codeCount int) (response testserver.Response) {
	challengeToken := f.startChallenge()
	for range codeCount {
		response = f.postCode(challengeToken, wrongCode)
	}
	return response
}

func (f *fixture) postResetRequest(email string) testserver.Response {
	return f.anonymous.Post("/auth/reset", api.PasswordResetInput{Email: email})
}

func (f *fixture) requestResetToken() string {
	f.postResetRequest(f.email).RequireStatus(http.StatusNoContent)
	return f.getLatestLinkToken(f.email)
}

func (f *fixture) getLatestLinkToken(email string) (token string) {
	f.t.Helper()
	for _, captured := range f.ListEmails(email) {
		if match := linkTokenPattern.FindStringSubmatch(captured.Text); match != nil {
			token = match[1]
		}
	}
	require.NotEmpty(f.t, token, "no email to %s has a password link", email)
	return token
}

func (f *fixture) getPasswordPage(token string) testserver.Response {
	return f.anonymous.Get("/password?token=" + token)
}

func (f *fixture) submitPasswordPage(token, password string) testserver.Response {
	form := url.Values{"token": {token}, "password": {password}}
	request, err := f.anonymous.NewRequest(f.t.Context(), http.MethodPost, "/password", "application/x-www-form-urlencoded", strings.NewReader(form.Encode()))
	require.NoError(f.t, err)
	return f.anonymous.SendRequest(request)
}

// resetPassword goes through a whole reset, and sets testserver.Password again.
func (f *fixture) resetPassword() {
	f.submitPasswordPage(f.requestResetToken(), testserver.Password).RequireStatus(http.StatusOK)
}

func (f *fixture) listEmailSubjects() (subjects []string) {
	for _, captured := range f.ListEmails(f.email) {
		subjects = append(subjects, captured.Subject)
	}
	return subjects
}

func (f *fixture) countRows(table string) (rowCount int) {
	require.NoError(f.t, f.DB.QueryRow(f.t.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// assertNotStored checks that table has rows, and that none holds secret as text or as bytes.
func (f *fixture) assertNotStored(table, secret string) {
	f.t.Helper()
	var content string
	require.NoError(f.t, f.DB.QueryRow(f.t.Context(), "SELECT json_agg(stored)::text FROM "+table+" AS stored").Scan(&content))
	assert.NotContains(f.t, content, secret)
	assert.NotContains(f.t, content, hex.EncodeToString([]byte(secret)))
}

// countParallelStatuses sends requestCount requests at once, and counts the responses by status.
func countParallelStatuses(requestCount int, sendRequest func() testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
