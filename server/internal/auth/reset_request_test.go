package auth_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/config"
)

func TestResetRequestAnswersSameForUnknownAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, address := range []string{f.email, "nobody@team.example"} {
		assert.Empty(t, f.postResetRequest(address).RequireStatus(http.StatusNoContent).Body)
	}
}

func TestResetRequestSendsNothingToUnknownAddress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postResetRequest("nobody@team.example")

	assert.Empty(t, f.ListEmails("nobody@team.example"))
}

func TestResetRequestsAreLimitedPerAddressWithOrWithoutAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, address := range []string{f.email, "nobody@team.example"} {
		for range 5 {
			f.postResetRequest(address).RequireStatus(http.StatusNoContent)
		}

		f.postResetRequest(strings.ToUpper(address)).RequireError(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestResetRequestsAreLimitedPerIP(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for index := range 100 {
		f.postResetRequest(fmt.Sprintf("user%d@team.example", index)).RequireStatus(http.StatusNoContent)
	}

	f.postResetRequest(f.email).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestResetEmailLinksToPublicURLInTextAndHTML(t *testing.T) {
	t.Parallel()
	f := newFixture(t, func(settings *config.Config) { settings.PublicURL = "https://help.northwind.example" })

	expectedURL := "https://help.northwind.example/password?token=" + f.requestResetToken()

	captured := f.WaitForEmail(f.email)
	assert.Contains(t, captured.Text, expectedURL)
	assert.Contains(t, captured.HTML, `href="`+expectedURL+`"`)
}

func TestResetEmailIsInUsersLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.agent.Patch("/me", api.UserChanges{Locale: new(api.LocaleAr)})

	f.postResetRequest(f.email)

	assert.Equal(t, []string{"إعادة تعيين كلمة مرور Covedesk"}, f.listEmailSubjects())
}

func TestResetTokenIsNotStored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	token := f.requestResetToken()

	f.assertNotStored("password_links", token)
	f.assertNotStored("outbound_emails", token)
}
