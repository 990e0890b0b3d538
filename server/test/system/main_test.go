// Package system tests the rules that hold across all routes: access, bad input and the stock ledger.
package system

import (
	"cmp"
	"flag"
	"log"
	"os"
	"testing"
)

// The property test repeats the same cases unless a flag or variable of rapid says otherwise.
// RAPID_SEED=0 picks a random seed, and RAPID_CHECKS=1000 runs more cases.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{
		"rapid.seed":       cmp.Or(os.Getenv("RAPID_SEED"), "1"),
		"rapid.checks":     cmp.Or(os.Getenv("RAPID_CHECKS"), "20"),
		"rapid.nofailfile": "true",
	} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}
