package encryption_test

import (
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"terang/server/internal/encryption"
	"terang/server/test/testkeyring"
)

type result struct {
	Name  string  `json:"name"`
	Value float64 `json:"value"`
}

var (
	rowID   = uuid.New()
	glucose = result{Name: "Glucose", Value: 5.4}
)

func encryptResult(tb testing.TB, codec encryption.Codec[result], content result) []byte {
	tb.Helper()
	ciphertext, err := codec.Encrypt(rowID, content)
	require.NoError(tb, err)
	return ciphertext
}

func TestCodecPreservesAnyContent(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")
	rapid.Check(t, func(property *rapid.T) {
		expected := result{Name: rapid.String().Draw(property, "name"), Value: rapid.Float64().Draw(property, "value")}

		actual, err := codec.Decrypt(rowID, encryptResult(t, codec, expected))

		require.NoError(property, err)
		assert.Equal(property, expected, actual)
	})
}

func TestEncryptGivesEqualContentDifferentCiphertexts(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")

	first, second := encryptResult(t, codec, glucose), encryptResult(t, codec, glucose)

	assert.NotEqual(t, first, second)
}

func TestEncryptOmitsContentFromError(t *testing.T) {
	_, err := encryption.NewCodec[result](testkeyring.New(t), "results").Encrypt(rowID, result{Value: math.NaN()})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "NaN")
}

func TestDecryptedContentSurvivesBufferReuse(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")
	for _, length := range []int{10, 1000, 100_000} {
		expected := result{Name: strings.Repeat("a", length)}
		first, err := codec.Decrypt(rowID, encryptResult(t, codec, expected))
		require.NoError(t, err)

		_, err = codec.Decrypt(rowID, encryptResult(t, codec, result{Name: strings.Repeat("b", length)}))

		require.NoError(t, err)
		assert.Equal(t, expected, first)
	}
}

func TestDecryptRefusesAnyAlteredByte(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")
	ciphertext := encryptResult(t, codec, glucose)
	for index := range ciphertext {
		altered := slices.Clone(ciphertext)
		altered[index] ^= 1

		_, err := codec.Decrypt(rowID, altered)

		assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext, "byte %d", index)
	}
}

func TestDecryptRefusesAnyTruncation(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")
	ciphertext := encryptResult(t, codec, glucose)
	for length := range ciphertext {
		_, err := codec.Decrypt(rowID, ciphertext[:length])

		assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext, "length %d", length)
	}
}

func TestDecryptRefusesCiphertextOfAnotherRow(t *testing.T) {
	codec := encryption.NewCodec[result](testkeyring.New(t), "results")

	_, err := codec.Decrypt(uuid.New(), encryptResult(t, codec, glucose))

	assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext)
}

func TestDecryptRefusesCiphertextOfAnotherTable(t *testing.T) {
	keyring := testkeyring.New(t)
	ciphertext := encryptResult(t, encryption.NewCodec[result](keyring, "results"), glucose)

	_, err := encryption.NewCodec[result](keyring, "metrics").Decrypt(rowID, ciphertext)

	assert.ErrorIs(t, err, encryption.ErrInvalidCiphertext)
}

func BenchmarkDecryptInto(b *testing.B) {
	codec := encryption.NewCodec[result](testkeyring.New(b), "results")
	ciphertext := encryptResult(b, codec, glucose)
	var content result
	b.ReportAllocs()
	for b.Loop() {
		if err := codec.DecryptInto(rowID, ciphertext, &content); err != nil {
			b.Fatal(err)
		}
	}
}
