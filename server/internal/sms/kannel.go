package sms

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode"
)

// kannelTimeout is below the app's request timeout, so the user is told that the gateway failed.
const kannelTimeout = 10 * time.Second

// KannelSender is a Sender for Kannel's HTTP sendsms interface.
type KannelSender struct {
	URL      string
	Username string
	Password string
	From     string
}

// Send uses POST and headers: with GET, an error's text would contain the password and the sign-in code.
func (k KannelSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, kannelTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, k.URL, strings.NewReader(message.Text))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "text/plain; charset=UTF-8")
	request.Header.Set("X-Kannel-Username", k.Username)
	request.Header.Set("X-Kannel-Password", k.Password)
	request.Header.Set("X-Kannel-From", k.From)
	request.Header.Set("X-Kannel-To", message.Phone)
	request.Header.Set("X-Kannel-Validity", strconv.Itoa(int(message.Validity.Minutes())))
	// Coding 2 is UCS-2. It keeps every character, but a segment holds 70 of them instead of 160.
	if strings.ContainsFunc(message.Text, func(character rune) bool { return character > unicode.MaxASCII }) {
		request.Header.Set("X-Kannel-Coding", "2")
	}

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return fmt.Errorf("send SMS: %w", err)
	}
	if response.StatusCode != http.StatusAccepted {
		err = fmt.Errorf("send SMS: Kannel answered status %d", response.StatusCode)
	}
	return errors.Join(err, response.Body.Close())
}
