package store

import (
	"strings"
	"time"

	"tillory/server/internal/apperror"
)

const maxClockSkew = 5 * time.Minute

// CheckTimeZone accepts UTC and IANA Area/City names, and otherwise returns invalid_time_zone.
// Go also loads "", "Local" and abbreviations, which PostgreSQL reads differently.
func CheckTimeZone(name string) error {
	_, err := time.LoadLocation(name)
	if err != nil || (name != "UTC" && !strings.Contains(name, "/")) {
		return apperror.Invalid("invalid_time_zone", "timeZone %q is not UTC or an IANA Area/City name", name)
	}
	return nil
}

// ClampDeviceTime returns the time that a phone reported, or now when the phone's clock is ahead.
func ClampDeviceTime(deviceTime, now time.Time) time.Time {
	if deviceTime.After(now.Add(maxClockSkew)) {
		return now
	}
	return deviceTime
}
