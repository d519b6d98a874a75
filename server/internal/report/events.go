package report

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	eventChannelName = "report_status"
	reconnectDelay   = time.Second
	// subscriptionBufferSize is the number of events by which a subscriber may lag before it misses one.
	subscriptionBufferSize = 16
)

// Event announces a report's new status.
type Event struct {
	UserID   uuid.UUID `json:"userId"`
	ReportID uuid.UUID `json:"reportId"`
	Status   Status    `json:"status"`
}

// publishEvent sends event to every process when tx commits.
func publishEvent(tx *gorm.DB, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	if err := tx.Exec("SELECT pg_notify(?, ?)", eventChannelName, string(payload)).Error; err != nil {
		return fmt.Errorf("notify %s: %w", eventChannelName, err)
	}
	return nil
}

// EventBroker delivers the events of all processes to the subscribers in this one. Delivery is best effort,
// because clients also poll.
type EventBroker struct {
	databaseURL string
	logger      *slog.Logger
	// started closes when Run first listens, and stopped when Run returns.
	started, stopped chan struct{}

	mutex               sync.Mutex
	subscribersByUserID map[uuid.UUID][]chan Event
}

// NewEventBroker returns a broker that opens its own connection to databaseURL in Run.
func NewEventBroker(databaseURL string, logger *slog.Logger) *EventBroker {
	return &EventBroker{
		databaseURL:         databaseURL,
		logger:              logger,
		started:             make(chan struct{}),
		stopped:             make(chan struct{}),
		subscribersByUserID: map[uuid.UUID][]chan Event{},
	}
}

// Run listens for events until ctx ends, and reconnects when the connection drops.
func (b *EventBroker) Run(ctx context.Context) {
	defer close(b.stopped)
	markStarted := sync.OnceFunc(func() { close(b.started) })
	for {
		err := b.listen(ctx, markStarted)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			b.logger.WarnContext(ctx, "reconnecting the report event listener", "error", err)
		}
	}
}

// Done returns a channel that closes when Run has returned.
func (b *EventBroker) Done() <-chan struct{} { return b.stopped }

// Subscribe waits until the broker listens, and returns the events of the user with userID from then until ctx ends.
func (b *EventBroker) Subscribe(ctx context.Context, userID uuid.UUID) <-chan Event {
	select {
	case <-b.started:
	case <-b.stopped:
	case <-ctx.Done():
	}
	events := make(chan Event, subscriptionBufferSize)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribersByUserID[userID] = append(b.subscribersByUserID[userID], events)
	context.AfterFunc(ctx, func() { b.unsubscribe(userID, events) })
	return events
}

func (b *EventBroker) unsubscribe(userID uuid.UUID, events chan Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribersByUserID[userID] = slices.DeleteFunc(b.subscribersByUserID[userID], func(other chan Event) bool {
		return other == events
	})
	if len(b.subscribersByUserID[userID]) == 0 {
		delete(b.subscribersByUserID, userID)
	}
}

func (b *EventBroker) listen(ctx context.Context, markStarted func()) error {
	connection, err := pgx.Connect(ctx, b.databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+eventChannelName); err != nil {
		return err
	}
	markStarted()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var event Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			return fmt.Errorf("decode %s notification: %w", eventChannelName, err)
		}
		b.deliverEvent(event)
	}
}

func (b *EventBroker) deliverEvent(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, events := range b.subscribersByUserID[event.UserID] {
		select {
		case events <- event:
		default:
		}
	}
}
