package metric

import (
	"fmt"
	"math"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
)

var englishPrinter = message.NewPrinter(language.English)

func formatInteger(value float64) string {
	return englishPrinter.Sprintf("%d", int(math.Round(value)))
}

func formatDuration(totalMinutes float64) string {
	rounded := int(math.Round(totalMinutes))
	hours, minutes := rounded/minutesPerHour, rounded%minutesPerHour
	switch {
	case hours == 0:
		return fmt.Sprintf("%d min", minutes)
	case minutes == 0:
		return fmt.Sprintf("%d h", hours)
	default:
		return fmt.Sprintf("%d h %d min", hours, minutes)
	}
}

func formatClockTime(minutesAfterNoon float64) string {
	sinceMidnight := 12*time.Hour + time.Duration(math.Round(minutesAfterNoon))*time.Minute
	return time.Time{}.Add(sinceMidnight).Format("3:04 pm")
}
