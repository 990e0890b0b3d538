package test

import (
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const pollInterval = 20 * time.Millisecond

// Process is a program that a test has started.
type Process struct {
	command    *exec.Cmd
	outputPath string
	t          testing.TB
}

// StartProcess runs a program with only the variables in environment, and kills it when the test ends.
func StartProcess(t testing.TB, environment []string, path string, args ...string) *Process {
	t.Helper()
	output, err := os.Create(filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	defer func() { require.NoError(t, output.Close()) }()
	command := exec.CommandContext(t.Context(), path, args...)
	command.Env, command.Stdout, command.Stderr = append([]string{}, environment...), output, output
	require.NoError(t, command.Start())

	process := &Process{command: command, outputPath: output.Name(), t: t}
	t.Cleanup(func() {
		// The error reports the kill, or that Stop has already waited.
		_ = command.Wait()
		if t.Failed() {
			t.Logf("output of %s:\n%s", path, process.ReadOutput())
		}
	})
	return process
}

// ReadOutput returns what the process has written to stdout and stderr.
func (p *Process) ReadOutput() string {
	output, err := os.ReadFile(p.outputPath)
	require.NoError(p.t, err)
	return string(output)
}

// WaitForOutput returns the first match of pattern in the output, followed by its groups.
func (p *Process) WaitForOutput(pattern string) []string {
	p.t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(p.t, func() bool { return expression.MatchString(p.ReadOutput()) }, Timeout, pollInterval,
		"the output does not match %q", pattern)
	return expression.FindStringSubmatch(p.ReadOutput())
}

// Stop sends signal and returns the result of the process.
func (p *Process) Stop(signal os.Signal) error {
	require.NoError(p.t, p.command.Process.Signal(signal))
	return p.command.Wait()
}

// FindFreePort returns a loopback port for a program that cannot pick its own.
func FindFreePort(t testing.TB) int {
	t.Helper()
	listener, port := ListenOnLoopback(t)
	require.NoError(t, listener.Close())
	return port
}

// GetRedisURL returns TEST_REDIS_URL, and skips the test when it is not set.
func GetRedisURL(t testing.TB) string {
	t.Helper()
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		t.Skip("TEST_REDIS_URL is not set")
	}
	return redisURL
}
