// Package serverprocess runs the production binary as a child process, for the benchmark and the fault tests.
package serverprocess

import (
	"context"
	"crypto/rand"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"time"

	"github.com/covedesk/covedesk/server/internal/apiclient"
)

const (
	startTimeout = time.Minute
	pollInterval = 20 * time.Millisecond
)

// Installation is a binary with its settings, in a directory outside the checkout.
type Installation struct {
	BinaryPath string
	Variables  map[string]string
}

// Process is a running `covedesk serve`.
type Process struct {
	URL     string
	LogPath string
	command *exec.Cmd
}

// BuildBinary compiles cmd/covedesk into outputDirectory, with additional NAME=VALUE buildVariables.
func BuildBinary(ctx context.Context, outputDirectory string, buildVariables ...string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "covedesk")
	command := exec.CommandContext(ctx, "go", "build", "-o", binaryPath, "github.com/covedesk/covedesk/server/cmd/covedesk")
	command.Env = append(command.Environ(), buildVariables...)
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build covedesk: %w: %s", err, output)
	}
	return binaryPath, nil
}

// NewInstallation returns an Installation with random keys and attachments beside the binary.
func NewInstallation(binaryPath, databaseURL, redisURL, smtpURL string) Installation {
	return Installation{BinaryPath: binaryPath, Variables: map[string]string{
		"DATABASE_URL":   databaseURL,
		"REDIS_URL":      redisURL,
		"SIGNING_KEY":    rand.Text() + rand.Text(),
		"ENCRYPTION_KEY": rand.Text() + rand.Text(),
		"PUBLIC_URL":     "http://127.0.0.1",
		"SMTP_URL":       smtpURL,
		"SMTP_FROM":      "helpdesk@covedesk.example",
		"STORAGE_URL":    "file://" + filepath.Join(filepath.Dir(binaryPath), "attachments"),
	}}
}

// FindFreeAddress returns a loopback address that nothing listens on.
func FindFreeAddress() (string, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return listener.Addr().String(), listener.Close()
}

// NewCommand returns a command of the binary with the installation's settings.
func (i Installation) NewCommand(ctx context.Context, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(ctx, i.BinaryPath, arguments...)
	command.Dir = filepath.Dir(i.BinaryPath)
	command.Env = os.Environ()
	for name, value := range i.Variables {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// StartServer runs `covedesk serve` on address and waits until it answers. It is killed when ctx ends.
func (i Installation) StartServer(ctx context.Context, address string) (*Process, error) {
	logFile, err := os.CreateTemp(filepath.Dir(i.BinaryPath), "server-*.log")
	if err != nil {
		return nil, err
	}
	defer logFile.Close()
	command := i.NewCommand(ctx, "serve")
	command.Env = append(command.Env, "HTTP_ADDR="+address)
	command.Stderr = logFile
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &Process{URL: "http://" + address, LogPath: logFile.Name(), command: command}
	client := apiclient.Client{BaseURL: process.URL}
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		if client.SendJSON(ctx, http.MethodGet, "/health/live", nil, nil) == nil {
			return process, nil
		}
	}
	process.Kill()
	log, _ := os.ReadFile(process.LogPath)
	return nil, fmt.Errorf("server did not answer on %s within %s: %s", address, startTimeout, log)
}

// Stop sends SIGTERM and returns an error unless the server exits cleanly.
func (p *Process) Stop() error {
	if err := p.command.Process.Signal(syscall.SIGTERM); err != nil {
		return err
	}
	return p.command.Wait()
}

// Kill sends SIGKILL.
func (p *Process) Kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

// GetResidentMegabytes returns the process's resident set size.
func (p *Process) GetResidentMegabytes() (float64, error) {
	output, err := exec.Command("ps", "-o", "rss=", "-p", strconv.Itoa(p.command.Process.Pid)).Output()
	if err != nil {
		return 0, fmt.Errorf("run ps: %w", err)
	}
	kibibytes, err := strconv.ParseFloat(strings.TrimSpace(string(output)), 64)
	return kibibytes * 1024 / 1e6, err
}
