package main

import (
	"fmt"
	"maps"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"github.com/covedesk/covedesk/server/internal/config"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":   "postgres:///covedesk_dev",
	"REDIS_URL":      "redis://127.0.0.1:6379",
	"SIGNING_KEY":    "development-signing-key-not-a-secret",
	"ENCRYPTION_KEY": "development-encryption-key-not-a-secret",
	"HTTP_ADDR":      "127.0.0.1:8080",
	"PUBLIC_URL":     "http://localhost:8080",
	"PREVIEW_URL":    "http://localhost:8081",
	// startMailCapture replaces this with the address of the local SMTP server.
	"SMTP_URL":    "smtp://127.0.0.1",
	"SMTP_FROM":   "Covedesk <helpdesk@covedesk.example>",
	"STORAGE_URL": "file://./.data/attachments",
}

// loadSettings applies the environment over the defaults, and allows the preview's origin.
func loadSettings() (settings config.Config, previewURL string, err error) {
	variables := maps.Clone(defaultVariables)
	maps.Copy(variables, env.ToMap(os.Environ()))
	if settings, err = config.Parse(variables); err != nil {
		return config.Config{}, "", err
	}
	previewURL = variables["PREVIEW_URL"]
	preview, err := url.Parse(previewURL)
	if err != nil || preview.Host == "" {
		return config.Config{}, "", fmt.Errorf("PREVIEW_URL must be a URL, got %q", previewURL)
	}
	settings.BrowserOrigins = []string{preview.Scheme + "://" + preview.Host, "http://localhost:" + preview.Port(), "http://127.0.0.1:" + preview.Port()}
	settings.PasswordHashCost = bcrypt.MinCost
	return settings, previewURL, nil
}
