// Package processusage reads the resources that a process and its children have used, for benchmarks on Linux.
// getrusage would omit the children that are still running, such as the PDF processes.
package processusage

import (
	"errors"
	"fmt"
	"os"
	"runtime/debug"
	"strconv"
	"strings"
	"time"
)

const (
	// clockTick is the unit of the times in /proc/<pid>/stat.
	clockTick = 10 * time.Millisecond
	// The indexes of its fields, counted after the command name.
	parentIDFieldIndex = 1
	userTimeFieldIndex = 11
)

// Usage sums a process and its children.
type Usage struct {
	CPUTime time.Duration
	// PeakResidentByteCount adds the peaks of the running processes, which need not have coincided.
	PeakResidentByteCount int
	// ChildPeakByteCount is the children's part of PeakResidentByteCount.
	ChildPeakByteCount int
}

// ReadUsage returns the usage of the process with processID.
func ReadUsage(processID int) (Usage, error) {
	total, _, err := readProcess(strconv.Itoa(processID))
	if err != nil {
		return Usage{}, err
	}
	entries, err := os.ReadDir("/proc")
	for _, entry := range entries {
		// An entry fails if it is not a process, or has just exited.
		if usage, parentID, err := readProcess(entry.Name()); err == nil && parentID == processID {
			total.CPUTime += usage.CPUTime
			total.ChildPeakByteCount += usage.PeakResidentByteCount
			total.PeakResidentByteCount += usage.PeakResidentByteCount
		}
	}
	return total, err
}

// ResetPeakMemory releases the current process's garbage and lowers its peak to what remains.
func ResetPeakMemory() error {
	debug.FreeOSMemory()
	return os.WriteFile("/proc/self/clear_refs", []byte("5"), 0)
}

func readProcess(directoryName string) (usage Usage, parentID int, err error) {
	statText, statErr := readTextAfter("/proc/"+directoryName+"/stat", ") ")
	peakText, peakErr := readTextAfter("/proc/"+directoryName+"/status", "VmHWM:")
	if err := errors.Join(statErr, peakErr); err != nil {
		return Usage{}, 0, err
	}
	fields := strings.SplitN(statText, " ", userTimeFieldIndex+1)
	var user, system, childUser, childSystem time.Duration
	_, statErr = fmt.Sscan(fields[parentIDFieldIndex]+" "+fields[userTimeFieldIndex], &parentID, &user, &system, &childUser, &childSystem)
	var kibibyteCount int
	_, peakErr = fmt.Sscan(peakText, &kibibyteCount)
	usage = Usage{CPUTime: (user + system + childUser + childSystem) * clockTick, PeakResidentByteCount: kibibyteCount << 10}
	return usage, parentID, errors.Join(statErr, peakErr)
}

func readTextAfter(path, separator string) (string, error) {
	content, err := os.ReadFile(path)
	_, text, isFound := strings.Cut(string(content), separator)
	if err == nil && !isFound {
		err = fmt.Errorf("%s does not contain %q", path, separator)
	}
	return text, err
}
