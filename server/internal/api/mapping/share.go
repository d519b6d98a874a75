package mapping

import (
	"terang/server/internal/api/openapi"
	"terang/server/internal/share"
)

// MapShare returns a link as its owner sees it.
func MapShare(item share.Share) openapi.Share {
	return openapi.Share{
		ID:               item.ID,
		URL:              item.URL,
		Status:           openapi.ShareStatus(item.Status),
		ReportIds:        item.ReportIDs,
		IncludeOriginals: item.IncludesOriginals,
		Revoked:          item.Status == share.StatusRevoked,
		ExpiresAt:        item.ExpiresAt,
		LastOpenedAt:     item.LastOpenedAt,
		CreatedAt:        item.CreatedAt,
	}
}
