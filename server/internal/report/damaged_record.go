package report

import (
	"terang/server/internal/apperror"
	"terang/server/internal/extraction"
)

// errorCodeDamagedRecord marks a report whose ciphertext was altered, or whose key is not in the keyring.
const errorCodeDamagedRecord extraction.ErrorCode = "damaged_record"

// errReportDamaged keeps the ciphertext from being overwritten, since restoring its key makes it readable again.
var errReportDamaged = apperror.New(apperror.Conflict, "conflict", "report cannot be decrypted; it can only be deleted")

func (r *Report) markDamaged() {
	r.Status = StatusFailed
	r.Content = Content{Type: TypeOther, Title: TypeOther.GetName(), ErrorCode: errorCodeDamagedRecord}
}

func (r *Report) isDamaged() bool {
	return r.ErrorCode == errorCodeDamagedRecord
}
