//go:build faults

// Package faulttest runs two production binaries on a temporary PostgreSQL, Redis and SMTP server.
package faulttest

import (
	"context"
	"crypto/rand"
	"log"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"github.com/covedesk/covedesk/server/api"
	"github.com/covedesk/covedesk/server/internal/apiclient"
	"github.com/covedesk/covedesk/server/internal/mailcapture"
	"github.com/covedesk/covedesk/server/internal/serverprocess"
)

const (
	adminEmail    = "priya@team.example"
	customerEmail = "maya@shop.example"
	waitTimeout   = 2 * time.Minute
	pollInterval  = 20 * time.Millisecond
)

var (
	binaryPath  string
	linkPattern = regexp.MustCompile(`http://\S+token=\S+`)
)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "covedesk-faults-")
	if err == nil {
		binaryPath, err = serverprocess.BuildBinary(context.Background(), outputDirectory)
	}
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

// cluster is an installation with two instances, one workspace and a signed-in admin.
type cluster struct {
	t            *testing.T
	postgres     *postgresServer
	redis        *redisServer
	smtp         *mailcapture.Server
	installation serverprocess.Installation
	addresses    [2]string
	instances    [2]*serverprocess.Process
	workspaceID  uuid.UUID
	password     string
	token        string
}

// startCluster follows docs/deployment.md from an empty database. Both instances start, and so migrate, together.
func startCluster(t *testing.T) *cluster {
	t.Helper()
	smtp, err := mailcapture.Start("127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(smtp.Stop)
	c := &cluster{t: t, postgres: startPostgres(t), redis: startRedis(t), smtp: smtp, password: rand.Text()}
	c.addresses = [2]string{findFreeAddress(t), findFreeAddress(t)}
	c.installation = serverprocess.NewInstallation(binaryPath, c.postgres.url, "redis://"+c.redis.address, smtp.GetURL())
	c.installation.Variables["PUBLIC_URL"] = "http://" + c.addresses[0]
	c.startInstances()

	c.workspaceID = uuid.MustParse(c.runCommand("workspace", "create", "Northwind", "--timezone", "UTC"))
	c.runCommand("member", "invite", adminEmail, "--name", "Priya Nair", "--role", "admin", "--workspace", c.workspaceID.String())
	c.acceptInvitation()
	c.token = c.signIn(0).Token
	return c
}

func (c *cluster) startInstances() {
	var group errgroup.Group
	for index := range c.instances {
		group.Go(func() error { return c.startInstance(index) })
	}
	require.NoError(c.t, group.Wait())
}

// restartInstances stops both instances, calls whileStopped and starts them together.
func (c *cluster) restartInstances(whileStopped func()) {
	for _, instance := range c.instances {
		require.NoError(c.t, instance.Stop())
	}
	whileStopped()
	c.startInstances()
}

func (c *cluster) startInstance(index int) (err error) {
	c.instances[index], err = c.installation.StartServer(c.t.Context(), c.addresses[index])
	return err
}

func (c *cluster) runCommand(arguments ...string) string {
	c.t.Helper()
	output, err := c.installation.NewCommand(c.t.Context(), arguments...).CombinedOutput()
	require.NoError(c.t, err, "%s", output)
	return strings.TrimSpace(string(output))
}

func (c *cluster) acceptInvitation() {
	c.t.Helper()
	waitUntil(c.t, "the invitation arrives", func() bool { return len(c.listEmails(adminEmail)) > 0 })
	link, err := url.Parse(linkPattern.FindString(c.listEmails(adminEmail)[0].Text))
	require.NoError(c.t, err)
	response, err := apiclient.HTTP.PostForm(link.String(), url.Values{"token": {link.Query().Get("token")}, "password": {c.password}})
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	require.Equal(c.t, http.StatusOK, response.StatusCode)
}

func (c *cluster) signIn(instanceIndex int) api.SignInResult {
	c.t.Helper()
	input := api.SignInInput{Email: adminEmail, Password: c.password, DeviceName: "Test phone", Platform: "ios"}
	return callAPI[api.SignInResult](c, instanceIndex, http.MethodPost, "/auth/login", input)
}

func (c *cluster) getClient(instanceIndex int) apiclient.Client {
	return apiclient.Client{BaseURL: "http://" + c.addresses[instanceIndex], Token: c.token, WorkspaceID: c.workspaceID}
}

// callAPI makes a request that must succeed, as the admin, and returns its body.
func callAPI[Body any](c *cluster, instanceIndex int, method, path string, input any) (body Body) {
	c.t.Helper()
	require.NoError(c.t, c.getClient(instanceIndex).SendJSON(c.t.Context(), method, path, input, &body))
	return body
}

func (c *cluster) createTicket() api.Ticket {
	c.t.Helper()
	customer := callAPI[api.Customer](c, 0, http.MethodPost, "/customers", map[string]string{"name": "Maya Okafor", "email": customerEmail})
	input := api.TicketInput{RequesterID: customer.ID, Subject: "Charged twice", Body: "Call notes", IdempotencyKey: uuid.NewString()}
	return callAPI[api.Ticket](c, 0, http.MethodPost, "/tickets", input)
}

func (c *cluster) listEmails(recipient string) []mailcapture.Email {
	return slices.DeleteFunc(c.smtp.ListEmails(), func(email mailcapture.Email) bool { return email.To != recipient })
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "timed out waiting until %s", description)
}
