package wearable

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"terang/server/internal/database"
	"terang/server/internal/metric"
)

// Status is the state of a connection.
type Status string

// Values of Status.
const (
	StatusConnected    Status = "connected"
	StatusExpired      Status = "expired"
	StatusError        Status = "error"
	StatusDisconnected Status = "disconnected"
)

// Connection is a member's link to one provider. It has no token, since the phone reads the data.
type Connection struct {
	ID, UserID uuid.UUID
	Provider   metric.Provider
	Status     Status
	// LastSyncAt is nil until the first sync after connecting, which tells the app to pull 90 days.
	LastSyncAt *time.Time
	// AvailableMetrics lists, in display order, the metrics for which Provider has stored values.
	AvailableMetrics []metric.Key `gorm:"-"`
}

// TableName implements GORM's schema.Tabler.
func (Connection) TableName() string { return "wearable_connections" }

// ListConnections returns the connections of userID, disconnected ones included.
func (s *Service) ListConnections(ctx context.Context, userID uuid.UUID) ([]Connection, error) {
	db := s.db.WithContext(ctx)
	var connections []Connection
	if err := db.Scopes(database.OwnedBy(userID)).Order("provider").Find(&connections).Error; err != nil {
		return nil, fmt.Errorf("select connections: %w", err)
	}
	sources, err := listSources(db, userID)
	if err != nil {
		return nil, err
	}
	for index, connection := range connections {
		for _, definition := range metric.ListDefinitions() {
			if slices.Contains(sources, source{connection.Provider, definition.Key}) {
				connections[index].AvailableMetrics = append(connections[index].AvailableMetrics, definition.Key)
			}
		}
	}
	return connections, nil
}

// ConnectProvider connects or reconnects provider. It does not change a working connection.
func (s *Service) ConnectProvider(ctx context.Context, userID uuid.UUID, provider metric.Provider) (Connection, error) {
	var connection Connection
	err := s.runLocked(ctx, userID, func(tx *gorm.DB) (err error) {
		if connection, err = findOrCreateConnection(tx, userID, provider); err != nil || connection.Status == StatusConnected {
			return err
		}
		connection.Status, connection.LastSyncAt = StatusConnected, nil
		return tx.Save(&connection).Error
	})
	if err != nil {
		return Connection{}, fmt.Errorf("connect %s: %w", provider, err)
	}
	return s.getConnection(ctx, userID, connection.ID)
}

// UpdateConnectionStatus records lost or restored access.
func (s *Service) UpdateConnectionStatus(ctx context.Context, userID, id uuid.UUID, status Status) (Connection, error) {
	err := s.runLocked(ctx, userID, func(tx *gorm.DB) error {
		_, err := setStatus(tx, userID, id, status)
		return err
	})
	if err != nil {
		return Connection{}, fmt.Errorf("update connection %s: %w", id, err)
	}
	return s.getConnection(ctx, userID, id)
}

// DisconnectProvider stops a connection. With deleteData it also deletes the provider's samples and
// withdraws the patterns that rested on them.
func (s *Service) DisconnectProvider(ctx context.Context, userID, id uuid.UUID, deleteData bool) error {
	err := s.runLocked(ctx, userID, func(tx *gorm.DB) error {
		connection, err := setStatus(tx, userID, id, StatusDisconnected)
		if err != nil || !deleteData {
			return err
		}
		if err := tx.Scopes(database.OwnedBy(userID)).Delete(&sampleRecord{}, "provider = ?", connection.Provider).Error; err != nil {
			return err
		}
		return s.storeEvaluation(tx, userID)
	})
	if err != nil {
		return fmt.Errorf("disconnect connection %s: %w", id, err)
	}
	return nil
}

func (s *Service) getConnection(ctx context.Context, userID, id uuid.UUID) (Connection, error) {
	connections, err := s.ListConnections(ctx, userID)
	if err != nil {
		return Connection{}, err
	}
	for _, connection := range connections {
		if connection.ID == id {
			return connection, nil
		}
	}
	return Connection{}, database.ErrNotFound
}

// setStatus refuses to leave StatusDisconnected: only ConnectProvider, which a member asks for, does.
func setStatus(tx *gorm.DB, userID, id uuid.UUID, status Status) (Connection, error) {
	var connection Connection
	if err := tx.Scopes(database.OwnedBy(userID)).Take(&connection, "id = ?", id).Error; err != nil {
		return Connection{}, err
	}
	if connection.Status == StatusDisconnected && status != StatusDisconnected {
		return Connection{}, ErrDisconnected
	}
	err := tx.Model(&connection).Update("status", status).Error
	return connection, err
}

func findOrCreateConnection(tx *gorm.DB, userID uuid.UUID, provider metric.Provider) (Connection, error) {
	var connection Connection
	err := tx.Where("user_id = ? AND provider = ?", userID, provider).
		Attrs(Connection{ID: uuid.New(), UserID: userID, Provider: provider, Status: StatusConnected}).
		FirstOrCreate(&connection).Error
	return connection, err
}
