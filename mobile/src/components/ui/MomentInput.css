/* The whole field opens the picker, and the browser's own icon would crowd out the value in a narrow one. */
input::-webkit-calendar-picker-indicator {
  display: none;
}
