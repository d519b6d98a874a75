package report

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/singleflight"

	"terang/server/internal/account"
	"terang/server/internal/database"
)

const (
	cachedHistoryCount    = 64
	cachedHistoryLifetime = 30 * time.Second
	// maxCachedRowCount bounds one cached history to about 2 MB.
	maxCachedRowCount  = 4000
	historyLoadTimeout = 30 * time.Second
)

// historyCache lets the requests of one screen share one decryption. Every use checks the entry's version
// against the database, so a change by any process is seen at once and no entry needs invalidating.
type historyCache struct {
	histories *expirable.LRU[uuid.UUID, cachedHistory]
	loads     singleflight.Group
}

type cachedHistory struct {
	// version holds the member's profile, and the id and row version of each report.
	version string
	history *History
}

func newHistoryCache() *historyCache {
	return &historyCache{histories: expirable.NewLRU[uuid.UUID, cachedHistory](cachedHistoryCount, nil, cachedHistoryLifetime)}
}

// LoadHistory returns all of user's reports, in at most two queries. Concurrent callers may share the result.
func (s *Service) LoadHistory(ctx context.Context, user account.User) (*History, error) {
	// xmin is the transaction that wrote a row, so it differs after any update.
	var reportIDs, rowVersions string
	err := s.db.WithContext(ctx).Model(&Record{}).Scopes(database.OwnedBy(user.ID)).
		Select("coalesce(array_agg(id), '{}')::text, coalesce(array_agg(xmin), '{}')::text").Row().Scan(&reportIDs, &rowVersions)
	if err != nil {
		return nil, fmt.Errorf("select report versions: %w", err)
	}
	encodedUser, err := json.Marshal(user)
	if err != nil {
		return nil, fmt.Errorf("encode user %s: %T", user.ID, err)
	}
	return s.historyCache.getOrLoad(user.ID, string(encodedUser)+reportIDs+rowVersions, func() (*History, error) {
		// Other requests may be waiting for this load, so it outlives its own.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), historyLoadTimeout)
		defer cancel()
		// A report created meanwhile is left out, since deleting it would restore this version.
		return s.selectHistory(s.db.WithContext(ctx).Where("id = ANY (CAST(? AS uuid[]))", reportIDs), user)
	})
}

func (c *historyCache) getOrLoad(userID uuid.UUID, version string, loadHistory func() (*History, error)) (*History, error) {
	history, err, _ := c.loads.Do(version, func() (any, error) {
		if cached, isCached := c.histories.Get(userID); isCached && cached.version == version {
			return cached.history, nil
		}
		loaded, err := loadHistory()
		if err == nil && loaded.countRows() <= maxCachedRowCount {
			c.histories.Add(userID, cachedHistory{version: version, history: loaded})
		}
		return loaded, err
	})
	return history.(*History), err
}

func (h *History) countRows() int {
	rowCount := 0
	for _, report := range h.Reports {
		rowCount += len(report.Rows)
	}
	return rowCount
}
