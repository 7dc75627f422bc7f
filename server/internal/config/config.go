// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Version is the release of the server.
const Version = "1.0.0"

const (
	minimumKeyLength        = 32
	defaultPasswordHashCost = 12
)

// Config holds the settings. .env.example documents each variable.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	RedisURL       string   `env:"REDIS_URL,notEmpty"`
	SigningKey     string   `env:"SIGNING_KEY,notEmpty"`
	EncryptionKey  string   `env:"ENCRYPTION_KEY,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDR" envDefault:"127.0.0.1:8080"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	SMTPURL        string   `env:"SMTP_URL,notEmpty"`
	SMTPFrom       string   `env:"SMTP_FROM,notEmpty"`
	StorageURL     string   `env:"STORAGE_URL" envDefault:"file://./attachments"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	PushGatewayURL string   `env:"PUSH_GATEWAY_URL"`

	// BrowserOrigins may call the agent API from a page. No variable sets it.
	BrowserOrigins []string
	// PasswordHashCost is bcrypt's cost factor. No variable sets it.
	PasswordHashCost int
}

// Parse reads the settings from variables and reports every invalid one.
func Parse(variables map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	config.PasswordHashCost = defaultPasswordHashCost
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, errors.Join(
		validateKey("SIGNING_KEY", config.SigningKey),
		validateKey("ENCRYPTION_KEY", config.EncryptionKey),
		validateURL("PUBLIC_URL", config.PublicURL),
		validateRootPath("PUBLIC_URL", config.PublicURL),
		validateURL("PUSH_GATEWAY_URL", config.PushGatewayURL),
		validateAddress("SMTP_FROM", config.SMTPFrom),
	)
}

func validateKey(variable, key string) error {
	if len(key) < minimumKeyLength {
		return fmt.Errorf("%s must be at least %d characters, got %d; generate one with `openssl rand -hex 32`", variable, minimumKeyLength, len(key))
	}
	return nil
}

// The error omits the value, because a URL can hold a password.
func validateURL(variable, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "https" && parsed.Scheme != "http") {
		return fmt.Errorf("%s must be an https:// or http:// URL", variable)
	}
	return nil
}

// Pages and the widget refer to /static and /socket.io at the root of the host.
func validateRootPath(variable, value string) error {
	if parsed, err := url.Parse(value); err == nil && parsed.Host != "" && parsed.Path != "" {
		return fmt.Errorf("%s must have no path, got %q", variable, parsed.Path)
	}
	return nil
}

func validateAddress(variable, value string) error {
	if _, err := mail.ParseAddress(value); err != nil {
		return fmt.Errorf("%s must be an email address, got %q", variable, value)
	}
	return nil
}
