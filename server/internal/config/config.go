// Package config reads the production server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minTokenSecretLength = 32

// Config is described in docs/operations.md. No secret and no service's address has a default.
type Config struct {
	DatabaseURL      string `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	RedisURL         string `env:"REDIS_URL,notEmpty"`
	QueueName        string `env:"QUEUE_NAME" envDefault:"tillory"`
	TokenSecret      string `env:"TOKEN_SECRET,notEmpty"`
	PhotoDirectory   string `env:"PHOTO_DIRECTORY,notEmpty"`

	ListenHost     string     `env:"LISTEN_HOST"`
	Port           string     `env:"PORT" envDefault:"8080"`
	MetricsAddress string     `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HourlyCodesPerAddress int `env:"HOURLY_CODES_PER_ADDRESS" envDefault:"30"`

	KannelURL      string `env:"KANNEL_URL,notEmpty"`
	KannelUsername string `env:"KANNEL_USERNAME,notEmpty"`
	KannelPassword string `env:"KANNEL_PASSWORD,notEmpty"`
	SMSFrom        string `env:"SMS_FROM,notEmpty"`

	SMTPHost        string `env:"SMTP_HOST,notEmpty"`
	SMTPPort        int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPUsername    string `env:"SMTP_USERNAME"`
	SMTPPassword    string `env:"SMTP_PASSWORD"`
	MailFrom        string `env:"MAIL_FROM,notEmpty"`
	OperatorAddress string `env:"OPERATOR_EMAIL,notEmpty"`
}

// Parse reads environment, a list of NAME=value. Its error names the missing or invalid variables.
func Parse(environment []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	if len(c.TokenSecret) < minTokenSecretLength {
		errs = append(errs, fmt.Errorf("TOKEN_SECRET must have at least %d characters", minTokenSecretLength))
	}
	if c.DatabasePoolSize < 2 {
		errs = append(errs, errors.New("DATABASE_POOL_SIZE must be at least 2"))
	}
	if c.HourlyCodesPerAddress < 1 {
		errs = append(errs, errors.New("HOURLY_CODES_PER_ADDRESS must be at least 1"))
	}
	if kannelURL, err := url.Parse(c.KannelURL); err != nil || kannelURL.Scheme != "http" && kannelURL.Scheme != "https" {
		errs = append(errs, errors.New("KANNEL_URL must be an http or https URL"))
	}
	if _, err := mail.ParseAddress(c.MailFrom); err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM: %w", err))
	}
	if _, err := mail.ParseAddress(c.OperatorAddress); err != nil {
		errs = append(errs, fmt.Errorf("OPERATOR_EMAIL: %w", err))
	}
	return errors.Join(errs...)
}
