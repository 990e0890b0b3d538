package database

import (
	"fmt"
	"time"
)

// Date is a date column as YYYY-MM-DD. A plain string would be scanned as a timestamp.
type Date string

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	midnight, isTime := source.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into Date", source)
	}
	*d = Date(midnight.Format(time.DateOnly))
	return nil
}
