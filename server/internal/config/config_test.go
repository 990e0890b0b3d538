package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tillory/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres:///tillory", "REDIS_URL=redis://redis.invalid", "PHOTO_DIRECTORY=photos",
	"TOKEN_SECRET=0123456789abcdef0123456789abcdef",
	"KANNEL_URL=http://kannel.invalid/cgi-bin/sendsms", "KANNEL_USERNAME=tillory", "KANNEL_PASSWORD=password", "SMS_FROM=Tillory",
	"SMTP_HOST=smtp.invalid", "MAIL_FROM=server@example.com", "OPERATOR_EMAIL=operator@example.com",
}

func TestEmptyEnvironmentNamesEveryRequiredVariable(t *testing.T) {
	_, err := config.Parse(nil)

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		require.ErrorContains(t, err, name)
	}
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	settings, err := config.Parse(requiredVariables)

	require.NoError(t, err)
	require.Empty(t, settings.TrustedProxies)
}

func TestInvalidValueIsNamed(t *testing.T) {
	invalidValuesByName := map[string]string{
		"TOKEN_SECRET": "short", "DATABASE_POOL_SIZE": "0", "HOURLY_CODES_PER_ADDRESS": "0",
		"KANNEL_URL": "kannel:13013", "MAIL_FROM": "server", "OPERATOR_EMAIL": "operator",
	}
	for name, value := range invalidValuesByName {
		t.Run(name, func(t *testing.T) {
			_, err := config.Parse(append(requiredVariables, name+"="+value))

			require.ErrorContains(t, err, name)
		})
	}
}
