package testserver

import (
	"flag"
	"runtime"
	"strconv"
	"testing"
)

// maxParallelTests replaces the default of -parallel, which is the number of cores. A server holds up to eight
// connections, and several packages run at once against PostgreSQL's default limit of 100.
const maxParallelTests = 3

func init() {
	testing.Init()
	_ = flag.Set("test.parallel", strconv.Itoa(min(runtime.GOMAXPROCS(0), maxParallelTests)))
}
