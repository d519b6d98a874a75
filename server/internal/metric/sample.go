package metric

import "time"

// Provider is the service that a sample came from.
type Provider string

// The providers.
const (
	Oura         Provider = "oura"
	Whoop        Provider = "whoop"
	Fitbit       Provider = "fitbit"
	AppleHealth  Provider = "apple_health"
	GoogleHealth Provider = "google_health"
)

// HRVMethod is the statistic behind an HRV value. Values of different methods are not comparable.
type HRVMethod string

// The HRV methods.
const (
	SDNN  HRVMethod = "sdnn"
	RMSSD HRVMethod = "rmssd"
)

// Sample is one provider's value of one metric on one local day.
type Sample struct {
	Date     time.Time
	Provider Provider
	Key      Key
	Value    float64
	// HRVMethod is empty for every metric but HRV.
	HRVMethod HRVMethod
}
