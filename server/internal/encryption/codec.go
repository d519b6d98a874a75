package encryption

import (
	"encoding/json"
	"fmt"
	"sync"

	gojson "github.com/goccy/go-json"
	"github.com/google/uuid"
)

// Codec converts between the content of a row and its table's ciphertext column, which holds that content as JSON.
// The table name and row id are the associated data, so a ciphertext copied to another row does not decrypt.
type Codec[Content any] struct {
	keyring   *Keyring
	tableName string
}

// NewCodec returns the codec of one table. tableName must be its SQL name, from which key rotation derives
// the same associated data.
func NewCodec[Content any](keyring *Keyring, tableName string) Codec[Content] {
	return Codec[Content]{keyring: keyring, tableName: tableName}
}

// Encrypt returns the ciphertext of content for the row with rowID.
func (c Codec[Content]) Encrypt(rowID uuid.UUID, content Content) ([]byte, error) {
	plaintext, err := json.Marshal(content)
	if err != nil {
		// A JSON error can quote the content, so only its type is reported.
		return nil, fmt.Errorf("encode %s row %s: %T", c.tableName, rowID, err)
	}
	return c.keyring.Encrypt(plaintext, appendAssociatedData(nil, c.tableName, rowID)), nil
}

// A request decrypts thousands of rows, so the intermediate buffers are reused.
type decryptionBuffers struct{ associatedData, plaintext []byte }

var decryptionBufferPool = sync.Pool{New: func() any { return new(decryptionBuffers) }}

// Decrypt returns the content of the row with rowID. It does not modify ciphertext.
func (c Codec[Content]) Decrypt(rowID uuid.UUID, ciphertext []byte) (Content, error) {
	var content Content
	err := c.DecryptInto(rowID, ciphertext, &content)
	return content, err
}

// DecryptInto is Decrypt into a zero value that the caller has allocated, such as a slice element.
func (c Codec[Content]) DecryptInto(rowID uuid.UUID, ciphertext []byte, content *Content) error {
	buffers, _ := decryptionBufferPool.Get().(*decryptionBuffers)
	defer decryptionBufferPool.Put(buffers)

	var err error
	buffers.associatedData = appendAssociatedData(buffers.associatedData[:0], c.tableName, rowID)
	buffers.plaintext, err = c.keyring.appendPlaintext(buffers.plaintext[:0], ciphertext, buffers.associatedData)
	if err != nil {
		return fmt.Errorf("decrypt %s row %s: %w", c.tableName, rowID, err)
	}
	// Decoding is under every read, where encoding/json would take most of the time.
	if err := gojson.Unmarshal(buffers.plaintext, content); err != nil {
		return fmt.Errorf("decode %s row %s: %T", c.tableName, rowID, err)
	}
	return nil
}

// ReencryptRow returns a row's ciphertext under the primary key, whatever the type of its content.
func (k *Keyring) ReencryptRow(tableName string, rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	associatedData := appendAssociatedData(nil, tableName, rowID)
	plaintext, err := k.appendPlaintext(nil, ciphertext, associatedData)
	if err != nil {
		return nil, fmt.Errorf("decrypt %s row %s: %w", tableName, rowID, err)
	}
	return k.Encrypt(plaintext, associatedData), nil
}

func appendAssociatedData(buffer []byte, tableName string, rowID uuid.UUID) []byte {
	return append(append(buffer, tableName...), rowID[:]...)
}
